import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LAYOUT } from '../../theme/layout';

type PromptCardProps = PropsWithChildren<{
  title: string;
  description: string;
  onDismiss?(): void;
}>;

/** A card that explains the state of the account, with `children` as its next steps. */
export function PromptCard({
  title,
  description,
  onDismiss,
  children,
}: PromptCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon="close"
              label="Not now"
              variant="plain"
              size={LAYOUT.minTargetSize}
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      <AppText variant="small" color="secondaryText" style={styles.description}>
        {description}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  titleRow: { flexDirection: 'row', gap: LAYOUT.gap },
  title: { flex: 1 },
  dismiss: { margin: -10 },
  description: { marginBottom: 4 },
});
