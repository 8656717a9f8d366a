import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useThemedStyles } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Colors } from '../theme/colors';
import { CONTENT_COLUMN, FLOATING_SHADOW, LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { useBottomInset } from './Screen';
import { TOAST_DURATION_MS, hideToast, useToastStore } from './toastStore';
import { Touchable } from './Touchable';

/** Draws the current toast above the tab bar or a screen's main button, and above the keyboard. */
export function ToastHost() {
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset();
  const bottom = bottomInset + LAYOUT.tabBarHeight + LAYOUT.gap;
  const toast = useToastStore(state => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => hideToast(toast), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.host, { bottom }]}
    >
      <Animated.View
        role="status"
        entering={FadeIn.duration(150)}
        style={[styles.toast, !action && styles.passive]}
      >
        <AppText variant="small" color="messageText" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast(toast);
              action.onPress();
            }}
          >
            <AppText variant="small" weight="semiBold" color="messageText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    host: {
      ...CONTENT_COLUMN,
      position: 'absolute',
      pointerEvents: 'box-none',
    },
    // As wide as its text, so that it does not look like a screen's main button.
    toast: {
      ...FLOATING_SHADOW,
      maxWidth: '100%',
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 20,
      paddingHorizontal: 18,
      borderRadius: LAYOUT.cardRadius,
      backgroundColor: colors.messageBackground,
    },
    passive: { pointerEvents: 'none' },
    message: { flexShrink: 1, minWidth: 0, paddingVertical: 12 },
    action: {
      minHeight: LAYOUT.minTargetSize,
      minWidth: LAYOUT.minTargetSize,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
