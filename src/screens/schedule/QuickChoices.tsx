import { addDays } from 'date-fns/addDays';
import { isEqual } from 'date-fns/isEqual';
import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import {
  combineDayAndTime,
  formatRelativeDay,
  getHourOnDay,
  getNextSlot,
} from '../../domain/schedule';
import { useClock } from '../../hooks/useClock';
import { formatDate } from '../../utils/formatting';

const DAY_OFFSETS = [0, 1, 2];
const HOURS = [9, 13, 16];

type QuickChoicesProps = { start: Date; onChange(start: Date): void };

export function QuickChoices({ start, onChange }: QuickChoicesProps) {
  const today = useClock(now => startOfDay(now).getTime());
  const days = DAY_OFFSETS.map(offset => addDays(today, offset));
  const times = HOURS.map(hour => getHourOnDay(start, hour));

  function selectDay(day: Date) {
    // Today at the selected hour may have passed.
    onChange(max([combineDayAndTime(day, start), getNextSlot(Date.now())]));
  }

  return (
    <View style={styles.grid}>
      <View role="radiogroup" aria-label="Suggested days" style={styles.row}>
        {days.map(day => (
          <Chip
            key={day.getTime()}
            label={formatRelativeDay(day, today)}
            isSelected={isSameDay(day, start)}
            onPress={() => selectDay(day)}
            style={styles.chip}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Suggested times" style={styles.row}>
        {times.map(time => (
          <Chip
            key={time.getHours()}
            label={formatDate(time, 'time')}
            isSelected={isEqual(time, start)}
            onPress={() => onChange(time)}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
  },
  // The two rows share three columns, and a chip with large text outgrows its column.
  chip: { flexGrow: 1, minWidth: '31%', paddingHorizontal: 8 },
});
