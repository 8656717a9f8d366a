import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { LAYOUT } from '../theme/layout';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Decorative: the row that contains it has the switch role and state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useThemedStyles(createStyles);
  const positionStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) },
      ],
    }),
    [isOn],
  );
  return (
    <View aria-hidden style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, positionStyle]}
      />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: LAYOUT.capsuleRadius,
      backgroundColor: colors.controlBackground,
    },
    trackOn: { backgroundColor: colors.actionBackground },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: LAYOUT.capsuleRadius,
      backgroundColor: colors.captionText,
    },
    thumbOn: { backgroundColor: colors.actionText },
  });
}
