import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';

type SectionLabelProps = { label: string; value?: string };

export function SectionLabel({ label, value }: SectionLabelProps) {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="caption"
        weight="semiBold"
        color="captionText"
        style={styles.label}
      >
        {label}
      </AppText>
      {value ? (
        <AppText variant="caption" weight="semiBold" color="captionText">
          {value}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: LAYOUT.gap,
    paddingTop: 8,
    paddingHorizontal: LAYOUT.textInset,
  },
  label: { flex: 1 },
});
