import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { CardGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RadioList } from '../../components/RadioList';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { combineDayAndTime, formatEventTimes } from '../../domain/schedule';
import type { WritableCalendar } from '../../services/Calendar';
import { formatDate } from '../../utils/formatting';

type Field = 'date' | 'time' | 'calendar';

type EventFieldsProps = {
  start: Date;
  calendar: WritableCalendar;
  calendars: WritableCalendar[];
  onChangeStart(start: Date): void;
  onChangeCalendar(calendarId: string): void;
};

/** The event's day, time and calendar. A press on a row opens its picker below the card. */
export function EventFields({
  start,
  calendar,
  calendars,
  onChangeStart,
  onChangeCalendar,
}: EventFieldsProps) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [openField, setOpenField] = useState<Field | null>(null);
  const closeField = () => setOpenField(null);
  const pickerProps = {
    value: start,
    isDark,
    accentColor: colors.text,
    onClose: closeField,
  };

  function getRowProps(field: Field, label: string, title: string) {
    const isOpen = openField === field;
    return {
      title,
      'aria-label': `${label}: ${title}`,
      'aria-expanded': isOpen,
      accessory: (
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={20}
          color="captionText"
        />
      ),
      onPress: () => setOpenField(isOpen ? null : field),
    };
  }

  return (
    <>
      <CardGroup>
        <ListRow
          icon="calendar-blank-outline"
          {...getRowProps('date', 'Day', formatDate(start, 'withWeekday'))}
        />
        <ListRow
          icon="clock-outline"
          {...getRowProps('time', 'Time', formatEventTimes(start))}
        />
        <ListRow
          icon="calendar-account-outline"
          subtitle={calendar.accountName}
          {...getRowProps('calendar', 'Calendar', calendar.title)}
        />
      </CardGroup>
      {openField === 'date' && (
        <DateTimePicker
          {...pickerProps}
          mode="date"
          accessibilityLabel="Day"
          minimumDate={startOfDay(Date.now())}
          onChange={day => onChangeStart(combineDayAndTime(day, start))}
        />
      )}
      {openField === 'time' && (
        <DateTimePicker
          {...pickerProps}
          mode="time"
          accessibilityLabel="Time"
          onChange={time => onChangeStart(combineDayAndTime(start, time))}
        />
      )}
      {openField === 'calendar' && (
        <RadioList
          label="Calendar"
          options={calendars.map(({ id, title, accountName }) => ({
            value: id,
            title,
            subtitle: accountName,
          }))}
          value={calendar.id}
          onChange={calendarId => {
            onChangeCalendar(calendarId);
            closeField();
          }}
        />
      )}
    </>
  );
}
