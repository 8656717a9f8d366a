import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { FLOATING_SHADOW, LAYOUT, createSurface } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type FeatureRowProps = { icon: IconName; title: string; description: string };

export function FeatureRow({ icon, title, description }: FeatureRowProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.circle}>
        <Icon name={icon} />
      </View>
      <View style={styles.texts}>
        <AppText weight="semiBold">{title}</AppText>
        <AppText variant="small" color="secondaryText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: 14 },
    circle: {
      ...createSurface(colors),
      ...FLOATING_SHADOW,
      width: LAYOUT.headerButtonSize,
      height: LAYOUT.headerButtonSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: LAYOUT.capsuleRadius,
    },
    texts: { flex: 1, gap: 3 },
  });
}
