import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../../../context/ThemeContext';
import type { Colors } from '../../../theme/colors';
import { LAYOUT } from '../../../theme/layout';

const DOT_DELAYS_MS = [0, 160, 320];

export function TypingIndicator() {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="The coach is thinking"
      style={styles.row}
    >
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(
      withDelay(
        delayMs,
        withRepeat(withTiming(1, { duration: 480 }), -1, true),
      ),
    );
  }, [delayMs, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      height: LAYOUT.minTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: LAYOUT.textInset,
    },
    dot: {
      width: 8,
      height: 8,
      borderRadius: 4,
      backgroundColor: colors.secondaryText,
    },
  });
}
