import { type StoreApi, useStore } from 'zustand';
import { ChipGroup } from '../../src/components/Chip';
import { SectionLabel } from '../../src/components/SectionLabel';

type FakeSwitchProps<State, Field extends keyof State> = {
  label: string;
  state: StoreApi<State>;
  field: Field;
  /** The field's values by their labels. */
  options: Record<string, State[Field]>;
};

/** Sets one field of a fake's state. */
export function FakeSwitch<State, Field extends keyof State>({
  label,
  state,
  field,
  options,
}: FakeSwitchProps<State, Field>) {
  const currentValue = useStore(state, current => current[field]);
  return (
    <>
      <SectionLabel label={label} />
      <ChipGroup
        label={label}
        options={Object.entries(options).map(([name, value]) => ({
          label: name,
          value,
        }))}
        value={currentValue}
        onChange={value =>
          state.setState(current => ({ ...current, [field]: value }))
        }
      />
    </>
  );
}
