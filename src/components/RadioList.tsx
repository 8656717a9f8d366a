import { CardGroup } from './Card';
import { CheckRing } from './CheckRing';
import { ListRow } from './ListRow';

type RadioListProps<Value> = {
  label: string;
  options: readonly { value: Value; title: string; subtitle?: string }[];
  value: Value | null;
  onChange(value: Value): void;
};

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  return (
    <CardGroup role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.title}
          subtitle={option.subtitle}
          accessory={<CheckRing isChecked={option.value === value} />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </CardGroup>
  );
}
