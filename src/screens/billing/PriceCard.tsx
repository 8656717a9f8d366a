import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';

type PriceCardProps = { price: string | undefined; isLoading: boolean };

export function PriceCard({ price, isLoading }: PriceCardProps) {
  return (
    <Card style={styles.card}>
      <AppText weight="medium">Pro, monthly</AppText>
      {isLoading ? (
        <View accessible role="progressbar" aria-label="Loading the price">
          <Skeleton width={110} height={18} />
        </View>
      ) : (
        <AppText weight="semiBold" color={price ? 'text' : 'captionText'}>
          {price ? `${price} / month` : 'Price unavailable'}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
