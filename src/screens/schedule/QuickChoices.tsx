import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { ChipGroup } from '../../components/Chip';
import {
  combineDayAndTime,
  formatDay,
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

  function selectDay(day: number) {
    // Today at the selected hour may have passed.
    onChange(max([combineDayAndTime(day, start), getNextSlot(Date.now())]));
  }

  return (
    <>
      <ChipGroup
        label="Suggested days"
        isStretched
        options={days.map(day => ({
          value: day.getTime(),
          label: formatDay(day, today),
        }))}
        value={startOfDay(start).getTime()}
        onChange={selectDay}
      />
      <ChipGroup
        label="Suggested times"
        isStretched
        options={times.map(time => ({
          value: time.getTime(),
          label: formatDate(time, 'time'),
        }))}
        value={start.getTime()}
        onChange={time => onChange(new Date(time))}
      />
    </>
  );
}
