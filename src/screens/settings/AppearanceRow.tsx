import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { RadioList } from '../../components/RadioList';
import { Sheet } from '../../components/Sheet';
import { useAppearancePreference } from '../../context/AppearanceProvider';

const OPTIONS = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
] as const;

export function AppearanceRow() {
  const [preference, setPreference] = useAppearancePreference();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        value={OPTIONS.find(option => option.value === preference)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title="Appearance"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <RadioList
          label="Appearance"
          options={OPTIONS}
          value={preference}
          onChange={value => {
            setPreference(value);
            setIsSheetOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
