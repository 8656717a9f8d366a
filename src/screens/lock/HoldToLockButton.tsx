import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { useServices } from '../../context/ServicesContext';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Colors } from '../../theme/colors';
import { LAYOUT } from '../../theme/layout';

const HOLD_DURATION_MS = 1000;
const SHACKLE_LIFT = 4;

// The fill reports progress, so it takes the whole second under Reduce Motion too.
const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const FADE_ANIMATION = { duration: 120 };

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Lock' }];

type HoldToLockButtonProps = {
  isLocked: boolean;
  /** Called when a press begins. The hold starts only if it returns true. */
  validateForm(): boolean;
  onHoldComplete(): void;
  /** Called instead of a hold when a screen reader activates the button. */
  onActivate(): void;
};

export function HoldToLockButton({
  isLocked,
  validateForm,
  onHoldComplete,
  onActivate,
}: HoldToLockButtonProps) {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const [wasReleasedEarly, setWasReleasedEarly] = useState(false);
  const progress = useSharedValue(0);
  const trackOpacity = useSharedValue(0);
  const isActive = isHeld || isLocked;
  const idleLabel = wasReleasedEarly ? 'Hold to lock' : 'Lock';

  const completeHold = useEffectEvent(() => {
    setIsHeld(false);
    onHoldComplete();
  });

  useEffect(() => {
    if (isHeld) {
      const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isHeld]);

  useEffect(() => {
    progress.set(
      isActive ? withTiming(1, FILL_ANIMATION) : withTiming(0, FADE_ANIMATION),
    );
    trackOpacity.set(withTiming(isActive ? 1 : 0, FADE_ANIMATION));
  }, [isActive, progress, trackOpacity]);

  const trackStyle = useAnimatedStyle(() => ({
    opacity: trackOpacity.get(),
    transform: [{ scaleX: 1 - progress.get() }],
  }));

  function startHold() {
    if (!isLocked && validateForm()) {
      haptics.trigger('selection');
      setIsHeld(true);
    }
  }

  function endHold() {
    setWasReleasedEarly(isHeld);
    setIsHeld(false);
  }

  return (
    <>
      <AppText
        variant="caption"
        color="captionText"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        Hold for one second. Reopening takes a written reason.
      </AppText>
      <Pressable
        role="button"
        aria-label="Lock"
        accessibilityHint="Asks you to confirm"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onActivate}
        onAccessibilityTap={onActivate}
        onPressIn={startHold}
        onPressOut={endHold}
        style={styles.button}
      >
        <Animated.View style={[styles.track, trackStyle]} />
        <Padlock progress={progress} />
        <AppText weight="semiBold" color="actionText" selectable={false}>
          {isLocked ? 'Locked' : idleLabel}
        </AppText>
      </Pressable>
    </>
  );
}

/** Its shackle drops into the body at the end of the hold. */
function Padlock({ progress }: { progress: SharedValue<number> }) {
  const styles = useThemedStyles(createStyles);
  const shackleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: interpolate(
          progress.get(),
          [0, 0.75, 0.95, 1],
          [0, 0, SHACKLE_LIFT, SHACKLE_LIFT],
        ),
      },
    ],
  }));
  return (
    <View style={styles.padlock}>
      <Animated.View style={shackleStyle}>
        <View style={styles.shackle} />
        <View style={styles.shackleHeel} />
      </Animated.View>
      <View style={styles.padlockBody} />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: {
      minHeight: LAYOUT.buttonHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 10,
      overflow: 'hidden',
      borderRadius: LAYOUT.capsuleRadius,
      backgroundColor: colors.actionBackground,
    },
    // The part that is still to fill; it shrinks toward the trailing edge.
    track: {
      ...StyleSheet.absoluteFill,
      transformOrigin: 'right',
      backgroundColor: colors.captionText,
    },
    padlock: { alignItems: 'center', marginTop: -SHACKLE_LIFT },
    shackle: {
      width: 11,
      height: 8,
      borderWidth: 2,
      borderBottomWidth: 0,
      borderTopLeftRadius: 6,
      borderTopRightRadius: 6,
      borderColor: colors.actionText,
    },
    shackleHeel: {
      width: 2,
      height: SHACKLE_LIFT - 1,
      backgroundColor: colors.actionText,
    },
    padlockBody: {
      width: 16,
      height: 12,
      borderRadius: 3,
      backgroundColor: colors.actionText,
    },
  });
}
