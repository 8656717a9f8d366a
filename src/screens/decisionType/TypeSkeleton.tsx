import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { LAYOUT } from '../../theme/layout';
import { TypePicture } from './TypePicture';

export function TypeSkeleton() {
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Loading your decision type"
      style={styles.card}
    >
      <TypePicture size={96} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={26} />
        <Skeleton />
        <Skeleton width="55%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: LAYOUT.cardPadding },
  lines: { flex: 1, gap: 8 },
});
