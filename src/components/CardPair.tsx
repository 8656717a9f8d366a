import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { LAYOUT } from '../theme/layout';
import { Card } from './Card';

type CardPairProps = PropsWithChildren<{
  /** The width that a card needs at the default text size. */
  minCardWidth: number;
}>;

/** Puts each child in a card: side by side, or stacked on a narrow screen and with large text. */
export function CardPair({ minCardWidth, children }: CardPairProps) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minCardWidth * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <Card style={[styles.card, { flexBasis }]}>{child}</Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: LAYOUT.gap },
  card: { flexGrow: 1, flexShrink: 1 },
});
