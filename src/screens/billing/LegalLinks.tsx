import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/TextLink';

export function LegalLinks() {
  return (
    <View>
      <AppText variant="caption" color="captionText" align="center">
        Renews monthly until you cancel in the store.
      </AppText>
      <View style={styles.links}>
        <TextLink label="Terms" url="/terms" />

        <TextLink label="Privacy" url="/privacy" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets are taller than their text, and overlap the space around it.
  links: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    marginTop: -10,
  },
});
