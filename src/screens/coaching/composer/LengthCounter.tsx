import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import {
  TEXT_LIMITS,
  countCharacters,
  getTextError,
} from '../../../domain/text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { LAYOUT } from '../../../theme/layout';

const MAX_LENGTH = TEXT_LIMITS.message.max;
const MIN_COUNTED_LENGTH = MAX_LENGTH * 0.9;

/** Shows the length of a message that is near or over the limit. */
export function LengthCounter({ text }: { text: string }) {
  const length = countCharacters(text);
  const error = length > MAX_LENGTH ? getTextError('message', text) : null;
  const color = error ? 'errorText' : 'captionText';
  useAnnouncement(error);
  if (length < MIN_COUNTED_LENGTH) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.error}
      >
        {error}
      </AppText>
      <AppText
        variant="caption"
        weight="medium"
        maxFontSizeMultiplier={1.3}
        color={color}
      >
        {length.toLocaleString('en')} / {MAX_LENGTH.toLocaleString('en')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: LAYOUT.gap,
    paddingHorizontal: LAYOUT.textInset,
  },
  error: { flex: 1 },
});
