import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  accentColor: string;
  onChange(value: Date): void;
  /** Called when the picker is done, so that its parent unmounts it. */
  onClose(): void;
};

/** Mount it to open it. iOS draws it inline; Android shows a dialog and draws nothing. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
