import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';

/** A row of a CardGroup: a caption above text that the user can select. */
export function LabelledText({
  label,
  ...textProps
}: AppTextProps & { label: string }) {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="captionText">
        {label}
      </AppText>
      <AppText selectable {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: 14 },
});
