import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../theme/layout';
import { AppText } from '../../components/AppText';

/** The title of a single-purpose screen, with `children` as its explanation. */
export function ScreenIntro({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="secondaryText">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 8, paddingHorizontal: LAYOUT.textInset, paddingVertical: 6 },
});
