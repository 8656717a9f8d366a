import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CONTENT_COLUMN, LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MIN_DISPLAY_TITLE_WIDTH = 375;

type StackHeaderProps = PropsWithChildren<{
  title?: string;
  isModal?: boolean;
}>;

/** The header of a pushed screen: Back or Close, a title, and `children` as trailing controls. */
export function StackHeader({ title, isModal, children }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            weight="semiBold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The header of a tab: a large title, `children` as trailing controls, and Settings. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={width < MIN_DISPLAY_TITLE_WIDTH ? 'title' : 'display'}
        maxFontSizeMultiplier={1}
        style={[styles.title, styles.tabTitle]}
      >
        {title}
      </AppText>
      {children}
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 10,
    paddingBottom: LAYOUT.gap,
  },
  title: { flex: 1 },
  tabTitle: { paddingLeft: LAYOUT.textInset, paddingTop: 6 },
});
