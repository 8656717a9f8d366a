import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Card } from '../../src/components/Card';
import { TextField } from '../../src/components/TextField';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text field in place of the system picker. */
export function FakeDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(() => format(value, pattern));

  function handleChangeText(nextText: string) {
    setText(nextText);
    const date = parse(nextText, pattern, value);
    if (nextText.length === pattern.length && isValid(date)) {
      onChange(date);
    }
  }

  return (
    <Card>
      <TextField
        label={accessibilityLabel}
        hint={`${pattern} · a phone shows its own picker here`}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={onClose}
      />
    </Card>
  );
}
