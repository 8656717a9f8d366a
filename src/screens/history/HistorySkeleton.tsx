import { StyleSheet, View } from 'react-native';
import { CardGroup } from '../../components/Card';
import { CardPair } from '../../components/CardPair';
import { Skeleton } from '../../components/Skeleton';
import { LAYOUT } from '../../theme/layout';
import { MIN_STATISTIC_CARD_WIDTH } from './StatisticsCards';

export function HistorySkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your record"
      style={styles.stack}
    >
      <CardPair minCardWidth={MIN_STATISTIC_CARD_WIDTH}>
        {[0, 1].map(index => (
          <View key={index} style={styles.stack}>
            <Skeleton width="70%" />
            <Skeleton width="50%" height={36} />
            <Skeleton width="85%" />
          </View>
        ))}
      </CardPair>
      <CardGroup>
        {[0, 1, 2, 3].map(index => (
          <View key={index} style={styles.row}>
            <Skeleton width="65%" />
            <Skeleton width="40%" height={10} />
          </View>
        ))}
      </CardGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: LAYOUT.gap },
  row: { gap: 8, paddingVertical: 14 },
});
