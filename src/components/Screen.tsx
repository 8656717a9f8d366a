import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { CONTENT_COLUMN, LAYOUT } from '../theme/layout';

/** Returns the space that keeps a control clear of the home indicator or the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, LAYOUT.gap);
}

/** Returns the style of a screen's scrolling content, which ends clear of the tab bar. */
export function useScrollContentStyle(): StyleProp<ViewStyle> {
  const styles = useThemedStyles(createStyles);
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom =
    useBottomInset() + LAYOUT.gap + (isInTab ? LAYOUT.tabBarHeight : 0);
  return [styles.content, { paddingBottom }];
}

type ScreenProps = PropsWithChildren<{ header?: ReactNode }>;

/** The frame of a screen that brings its own list or layout. */
export function Screen({ header, children }: ScreenProps) {
  const styles = useThemedStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      {children}
    </View>
  );
}

type ScrollScreenProps = ScreenProps & {
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

/** A screen whose content scrolls. `footer` stays at the bottom, and above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  scrollRef,
  children,
}: ScrollScreenProps) {
  const styles = useThemedStyles(createStyles);
  const contentStyle = useScrollContentStyle();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // A hardware keyboard can then scroll content that has no control in it.
        tabIndex={0}
        bottomOffset={footerHeight + LAYOUT.screenMargin}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentStyle,
          styles.spaced,
          footer ? styles.aboveFooter : null,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - LAYOUT.gap }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    content: { ...CONTENT_COLUMN, flexGrow: 1 },
    spaced: { gap: LAYOUT.gap },
    aboveFooter: { paddingBottom: LAYOUT.gap },
    footer: {
      ...CONTENT_COLUMN,
      gap: 8,
      paddingTop: 8,
      backgroundColor: colors.screenBackground,
    },
  });
}
