import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { LAYOUT } from '../../theme/layout';

export function HomeSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your decisions"
      style={styles.stack}
    >
      {[0, 1].map(index => (
        <Card key={index} style={styles.stack}>
          <Skeleton width="30%" />
          <Skeleton width="75%" height={24} />
          <Skeleton height={5} />
          <Skeleton width="55%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: LAYOUT.gap },
});
