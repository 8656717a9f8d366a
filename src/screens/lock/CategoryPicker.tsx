import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RadioList } from '../../components/RadioList';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useThemedStyles } from '../../context/ThemeContext';
import { CATEGORY_LABELS } from '../../domain/decision';
import type { Colors } from '../../theme/colors';
import { LAYOUT, createSurface } from '../../theme/layout';
import type { Category } from '../../types/records';

const OPTIONS = (Object.keys(CATEGORY_LABELS) as Category[]).map(value => ({
  value,
  title: CATEGORY_LABELS[value],
}));

type CategoryPickerProps = { value: Category; onChange(value: Category): void };

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Category: ${CATEGORY_LABELS[value]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="small" weight="medium" maxFontSizeMultiplier={1.2}>
          {CATEGORY_LABELS[value]}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Category"
        description="Your record uses it to show where you are fast and where you stall."
      >
        <RadioList
          label="Category"
          options={OPTIONS}
          value={value}
          onChange={category => {
            onChange(category);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: {
      ...createSurface(colors),
      minHeight: LAYOUT.minTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingLeft: 15,
      paddingRight: 11,
      borderRadius: LAYOUT.capsuleRadius,
    },
  });
}
