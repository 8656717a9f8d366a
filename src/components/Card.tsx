import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { LAYOUT, createSurface } from '../theme/layout';

export function Card({ style, ...props }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider() {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.divider} />;
}

/** A card of rows, with a divider between each two children. */
export function CardGroup({ children, style, ...props }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={[styles.group, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: {
      ...createSurface(colors),
      padding: LAYOUT.cardPadding,
      borderRadius: LAYOUT.cardRadius,
      borderCurve: 'continuous',
    },
    group: { paddingVertical: 0 },
    divider: { height: 1, backgroundColor: colors.divider },
  });
}
