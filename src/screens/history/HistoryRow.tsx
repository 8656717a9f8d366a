import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useThemedStyles } from '../../context/ThemeContext';
import { CATEGORY_LABELS } from '../../domain/decision';
import { getHistoryTime } from '../../domain/history';
import type { Colors } from '../../theme/colors';
import { LAYOUT, createSurface } from '../../theme/layout';
import type { Decision } from '../../types/records';
import { formatDate } from '../../utils/formatting';

type HistoryRowProps = {
  decision: Decision;
  isFirst: boolean;
  isLast: boolean;
};

/** Each row draws its part of the month's card, so that the list can unmount rows singly. */
export const HistoryRow = memo(function HistoryRowContent({
  decision,
  isFirst,
  isLast,
}: HistoryRowProps) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const subtitleParts = [
    CATEGORY_LABELS[decision.category],
    formatDate(new Date(getHistoryTime(decision)), 'short'),
    decision.outcome && `value ${decision.outcome.value}/5`,
  ];
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        title={decision.title}
        titleLineCount={2}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        accessory={<StatusBadge decision={decision} />}
        onPress={() =>
          navigation.navigate('DecisionDetail', { decisionId: decision.id })
        }
      />
    </View>
  );
});

function createStyles(colors: Colors) {
  const surface = createSurface(colors);
  return StyleSheet.create({
    row: {
      ...surface,
      borderTopWidth: 0,
      borderBottomWidth: 0,
      paddingHorizontal: LAYOUT.cardPadding,
    },
    first: {
      borderTopWidth: surface.borderWidth,
      borderTopLeftRadius: LAYOUT.cardRadius,
      borderTopRightRadius: LAYOUT.cardRadius,
    },
    last: {
      borderBottomWidth: surface.borderWidth,
      borderBottomLeftRadius: LAYOUT.cardRadius,
      borderBottomRightRadius: LAYOUT.cardRadius,
    },
  });
}
