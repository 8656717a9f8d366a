import { useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsShort } from '../../hooks/useIsShort';
import { LAYOUT } from '../../theme/layout';
import type { Summary } from '../../types/records';
import { formatCount } from '../../utils/formatting';

const MAX_HEIGHT_RATIO = 0.3;
const LABEL_WIDTH = 64;

type SummaryCardProps = { summary: Summary; isReady: boolean };

/** "Where you stand". It opens by itself when the decision is ready, and closes for the keyboard. */
export function SummaryCard({ summary, isReady }: SummaryCardProps) {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isOpenedByUser, setIsOpenedByUser] = useState<boolean | null>(null);
  // On a short screen, an open card would crowd out the thread.
  const isShort = useIsShort();
  const isExpanded =
    (isOpenedByUser ?? (isReady && !isShort)) && !isKeyboardVisible;
  const { options, criteria, preferredOption, contingencyPlan } = summary;
  const rows = [
    { label: 'Options', value: options.join(' · ') },
    { label: 'Matters', value: criteria.join(' · ') },
    { label: 'Leaning', value: preferredOption, isEmphasized: true },
    { label: 'If it gets hard', value: contingencyPlan },
  ].filter(row => row.value);
  if (rows.length === 0 || (isKeyboardVisible && isShort)) {
    return null;
  }

  function toggleExpansion(): void {
    Keyboard.dismiss();
    setIsOpenedByUser(!isExpanded);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={styles.header}
      >
        <AppText variant="small" weight="semiBold" maxFontSizeMultiplier={1.4}>
          Where you stand
        </AppText>
        <AppText
          variant="caption"
          color="captionText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.value}
        >
          {!isExpanded && options.length > 0
            ? formatCount(options.length, 'option')
            : ''}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={20}
          color="captionText"
        />
      </Touchable>
      {isExpanded && (
        <ScrollView
          tabIndex={0}
          style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
          contentContainerStyle={styles.rows}
        >
          {rows.map(({ label, value, isEmphasized }) => (
            <View key={label} accessible style={styles.row}>
              <AppText
                variant="caption"
                color="captionText"
                style={{ width: LABEL_WIDTH * fontScale }}
              >
                {label}
              </AppText>
              <AppText
                variant="small"
                weight={isEmphasized ? 'semiBold' : 'regular'}
                style={styles.value}
              >
                {value}
              </AppText>
            </View>
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  header: {
    minHeight: LAYOUT.minTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: LAYOUT.cardPadding,
  },
  rows: { gap: 6, paddingHorizontal: LAYOUT.cardPadding, paddingBottom: 14 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: LAYOUT.gap },
  value: { flex: 1 },
});
