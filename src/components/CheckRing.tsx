import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { Icon } from './Icon';

export const CHECK_RING_SIZE = 24;

const CHECK_SIZE = 16;
const ANIMATION = { duration: 200 };

/** The picture of a checkbox or radio button. Its pressable parent carries the role and state. */
export function CheckRing({ isChecked }: { isChecked: boolean }) {
  const styles = useThemedStyles(createStyles);
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, ANIMATION),
  }));
  const revealStyle = useAnimatedStyle(() => ({
    width: withTiming(isChecked ? CHECK_SIZE : 0, ANIMATION),
  }));
  return (
    <View style={styles.container}>
      <View style={styles.ring} />
      <Animated.View style={[styles.fill, fillStyle]}>
        <Animated.View style={[styles.reveal, revealStyle]}>
          <View style={styles.check}>
            <Icon name="check" size={CHECK_SIZE} color="actionText" />
          </View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

function createStyles(colors: Colors) {
  const circle = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: CHECK_RING_SIZE / 2,
  } as const;
  return StyleSheet.create({
    container: { width: CHECK_RING_SIZE, height: CHECK_RING_SIZE },
    ring: { ...circle, borderWidth: 2, borderColor: colors.captionText },
    fill: {
      ...circle,
      justifyContent: 'center',
      backgroundColor: colors.actionBackground,
    },
    reveal: {
      marginLeft: (CHECK_RING_SIZE - CHECK_SIZE) / 2,
      overflow: 'hidden',
    },
    check: { width: CHECK_SIZE },
  });
}
