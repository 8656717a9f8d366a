import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';

/** The error below a field that is not a TextField. */
export function FieldError({ message }: { message: string | null }) {
  useAnnouncement(message);
  return message ? (
    <AppText variant="caption" color="errorText" style={styles.message}>
      {message}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: LAYOUT.textInset },
});
