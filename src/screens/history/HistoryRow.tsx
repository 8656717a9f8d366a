import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import { useThemedStyles } from '../../context/ThemeContext';
import { CATEGORY_LABELS } from '../../domain/decision';
import { getHistoryTime } from '../../domain/history';
import { findExcerpt } from '../../domain/search';
import type { Colors } from '../../theme/colors';
import { LAYOUT, createSurface } from '../../theme/layout';
import type { Decision } from '../../types/records';
import { formatDate } from '../../utils/formatting';

/** With large text the badge wraps below, so that the title keeps this width. */
const MIN_TEXT_WIDTH = 140;

type HistoryRowProps = {
  decision: Decision;
  query: string;
  isFirst: boolean;
  isLast: boolean;
};

/** Each row draws its part of the month's card, so that the list can unmount rows singly. */
export const HistoryRow = memo(function HistoryRowContent({
  decision,
  query,
  isFirst,
  isLast,
}: HistoryRowProps) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const excerpt = findExcerpt(decision, query);
  const subtitleParts = [
    CATEGORY_LABELS[decision.category],
    formatDate(new Date(getHistoryTime(decision)), 'short'),
    decision.outcome && `value\u00a0${decision.outcome.value}/5`,
  ];
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Touchable
        style={styles.content}
        onPress={() =>
          navigation.navigate('DecisionDetail', { decisionId: decision.id })
        }
      >
        <View style={[styles.texts, { flexBasis }]}>
          <AppText weight="medium" numberOfLines={3}>
            {decision.title}
          </AppText>
          <AppText variant="caption" color="captionText">
            {subtitleParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <StatusBadge decision={decision} />
        {excerpt ? (
          <AppText
            variant="small"
            color="secondaryText"
            numberOfLines={2}
            style={styles.excerpt}
          >
            {excerpt}
          </AppText>
        ) : null}
      </Touchable>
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
    content: {
      minHeight: LAYOUT.rowHeight,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: LAYOUT.gap,
      rowGap: 4,
      paddingVertical: 9,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
    excerpt: { width: '100%' },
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
