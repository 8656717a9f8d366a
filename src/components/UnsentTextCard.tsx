import { StyleSheet, View } from 'react-native';
import { normalizeText } from '../domain/text';
import { useCopyText } from '../hooks/useCopyText';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

type UnsentTextCardProps = { name: string; text: string };

/** Offers to copy text that can no longer be submitted. `name` completes "Your …" and "Copy …". */
export function UnsentTextCard({ name, text }: UnsentTextCardProps) {
  const copyText = useCopyText();
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" color="captionText">
          Your {name}
        </AppText>
        <AppText numberOfLines={3}>{normalizedText}</AppText>
      </View>
      <IconButton
        icon="content-copy"
        label={`Copy ${name}`}
        variant="plain"
        onPress={() => copyText(normalizedText)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: LAYOUT.gap,
    paddingRight: 4,
  },
  texts: { flex: 1, gap: 2 },
});
