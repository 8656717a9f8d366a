import { useEffect } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';

type SkeletonProps = { width?: DimensionValue; height?: number };

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.block, { width, height }, pulseStyle]} />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    block: { borderRadius: 8, backgroundColor: colors.controlBackground },
  });
}
