import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

type EdgeFadeProps = {
  edge: 'top' | 'bottom';
  height: number;
  /** The part of `height`, at the edge, that hides the content completely. */
  solidHeight: number;
};

/** Fades out the content that scrolls toward `edge` of its parent. */
export function EdgeFade({ edge, height, solidHeight }: EdgeFadeProps) {
  const color = useTheme().colors.screenBackground;
  const id = `${edge}Fade`;
  const [y1, y2] = edge === 'top' ? [1, 0] : [0, 1];
  return (
    <View aria-hidden style={[styles.fade, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={0} y1={y1} x2={0} y2={y2}>
            <Stop offset="0" stopColor={color} stopOpacity={0} />
            <Stop offset={(height - solidHeight) / height} stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
