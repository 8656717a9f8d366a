import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CardGroup } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import {
  MAX_DEADLINE_DAYS,
  getDeadlineInstant,
  isDeadlineAllowed,
  toCalendarDate,
} from '../../domain/deadline';
import { LAYOUT } from '../../theme/layout';
import { formatDate, formatDay } from '../../utils/formatting';

const PRESETS = [
  { label: 'Today', dayCount: 0 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
];

type DeadlineFieldProps = {
  value: string | null;
  today: string;
  error: string | null;
  onChange(deadline: string): void;
};

export function DeadlineField({
  value,
  today,
  error,
  onChange,
}: DeadlineFieldProps) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const todayStart = parseISO(today);
  const instant = value === null ? null : getDeadlineInstant(value);

  return (
    <View style={styles.field}>
      <SectionLabel label="Done by" />
      <ChipGroup
        label="Done by"
        options={PRESETS.map(({ label, dayCount }) => ({
          label,
          value: toCalendarDate(addDays(todayStart, dayCount)),
        }))}
        value={value}
        onChange={deadline => {
          setIsPickerOpen(false);
          onChange(deadline);
        }}
        isStretched
      />
      <CardGroup>
        <ListRow
          icon="calendar-blank-outline"
          title={instant ? formatDay(instant, 'withWeekday') : 'Choose a date'}
          value={instant ? `until ${formatDate(instant, 'time')}` : undefined}
          aria-expanded={isPickerOpen}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(!isPickerOpen);
          }}
        />
      </CardGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          accessibilityLabel="Deadline"
          value={
            value && isDeadlineAllowed(value, today)
              ? parseISO(value)
              : todayStart
          }
          minimumDate={todayStart}
          maximumDate={endOfDay(addDays(todayStart, MAX_DEADLINE_DAYS))}
          isDark={isDark}
          accentColor={colors.actionBackground}
          onChange={date => onChange(toCalendarDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: LAYOUT.gap },
});
