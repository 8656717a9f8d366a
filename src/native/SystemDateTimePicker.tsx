import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../services/DateTimePicker';

export function SystemDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? (
    <InlinePicker {...props} />
  ) : (
    <DialogPicker {...props} />
  );
}

function InlinePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accessibilityLabel={props.accessibilityLabel}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accentColor={props.accentColor}
      onValueChange={(_event, value) => props.onChange(value)}
      style={styles.inlinePicker}
    />
  );
}

/** The library's component resets its dialog whenever a callback prop changes; this one does not. */
function DialogPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const handleDismiss = useEffectEvent(() => props.onClose());
  const handleValueChange = useEffectEvent((value: Date) => {
    props.onChange(value);
    props.onClose();
  });
  const getDates = useEffectEvent(() => ({
    value: props.value,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getDates(),
      onValueChange: (_event, value) => handleValueChange(value),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
