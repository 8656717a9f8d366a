import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A small underlined link with a full-size touch target. */
export function TextLink({ label, url }: { label: string; url: string }) {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.target}>
      <AppText variant="caption" color="captionText" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: LAYOUT.minTargetSize,
    minWidth: LAYOUT.minTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
