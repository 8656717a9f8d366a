import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Rejection } from '../../domain/rejection';
import { useCopyText } from '../../hooks/useCopyText';
import { useLocalState } from '../../hooks/useLocalState';
import { useOpenDecision } from '../../hooks/useOpenDecision';
import type { Colors } from '../../theme/colors';
import { LAYOUT } from '../../theme/layout';
import { formatDate } from '../../utils/formatting';
import {
  type WrittenText,
  describeAction,
  describeCause,
  formatForClipboard,
  listWrittenTexts,
} from './describeRejection';

type RejectionCardProps = { rejection: Rejection; onDismiss(): void };

export function RejectionCard({ rejection, onDismiss }: RejectionCardProps) {
  const styles = useThemedStyles(createStyles);
  const copyText = useCopyText();
  const openDecision = useOpenDecision();
  const { mutation } = rejection;
  const decision = useLocalState(({ records }) =>
    'decisionId' in mutation
      ? records.decisions.get(mutation.decisionId)
      : undefined,
  );
  const texts = listWrittenTexts(mutation);
  const date = new Date(mutation.occurredAt);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge label="Not saved" tone="warning" icon="sync-alert" />
        <AppText
          variant="caption"
          color="captionText"
          maxFontSizeMultiplier={1.4}
          style={styles.date}
        >
          {formatDate(date, 'short')}, {formatDate(date, 'time')}
        </AppText>
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          size={LAYOUT.minTargetSize}
          onPress={onDismiss}
        />
      </View>
      {decision && (
        <AppText role="heading" variant="heading">
          {decision.title}
        </AppText>
      )}
      <AppText color="secondaryText">
        {describeAction(rejection)} {describeCause(rejection)}
      </AppText>
      {texts.length > 0 && <WrittenTexts texts={texts} />}
      {(texts.length > 0 || decision) && (
        <View style={styles.actions}>
          {texts.length > 0 && (
            <Button
              label="Copy"
              icon="content-copy"
              isCompact
              onPress={() => copyText(formatForClipboard(texts))}
              style={styles.action}
            />
          )}
          {decision && (
            <Button
              label="Open decision"
              variant="secondary"
              isCompact
              onPress={() => openDecision(decision)}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

function WrittenTexts({ texts }: { texts: WrittenText[] }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.texts}>
      {texts.map(({ label, text }) => (
        <View key={label} style={styles.text}>
          <AppText variant="caption" weight="semiBold" color="captionText">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { gap: 10, paddingTop: 8 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      // Aligns the icon of Dismiss, not its touch target, with the card's padding.
      marginRight: -10,
    },
    date: { flex: 1 },
    texts: {
      gap: LAYOUT.gap,
      padding: 14,
      borderRadius: 14,
      backgroundColor: colors.screenBackground,
    },
    text: { gap: 2 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 },
    action: { flexGrow: 1 },
  });
}
