import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

/** Fades out the content that scrolls under the floating tab bar. */
export function BottomFade({ height }: { height: number }) {
  const { screenBackground } = useTheme().colors;
  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="bottomFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={screenBackground} stopOpacity={0} />
            <Stop
              offset="0.4"
              stopColor={screenBackground}
              stopOpacity={0.92}
            />
            <Stop offset="1" stopColor={screenBackground} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#bottomFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
