import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

/** The app icon, in the theme's action colors. */
export function AppMark({ size }: { size: number }) {
  const { actionBackground, actionText } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 96 96"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect width={96} height={96} rx={22} fill={actionBackground} />
        <Path
          d="M34 44V35a14 14 0 0 1 28 0v9"
          stroke={actionText}
          strokeWidth={6.5}
        />
        <Rect x={25} y={42} width={46} height={35} rx={10} fill={actionText} />
        <Path
          d="M39 59.5l6.5 6.5L58 53"
          stroke={actionBackground}
          strokeWidth={5.5}
        />
      </Svg>
    </View>
  );
}
