import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { Axes } from '../../domain/decisionType';

const VIEW_BOX_SIZE = 96;
const OFFSETS = [16, 48, 80] as const;
const [LEFT, CENTER, RIGHT] = OFFSETS;
const X_BY_VALUE = {
  slow: LEFT,
  steady: CENTER,
  fast: RIGHT,
  low: LEFT,
  mid: CENTER,
  high: RIGHT,
  evidence: LEFT,
  deadline: CENTER,
  dialogue: RIGHT,
};

type TypePictureProps = { size: number; axes?: Axes };

/** A 3×3 grid with one row per axis. A line joins the three values; without `axes` it is blank. */
export function TypePicture({ size, axes }: TypePictureProps) {
  const { actionBackground, progressTrack } = useTheme().colors;
  const points = axes
    ? [
        [X_BY_VALUE[axes.speed], OFFSETS[0]],
        [X_BY_VALUE[axes.followThrough], OFFSETS[1]],
        [X_BY_VALUE[axes.trigger], OFFSETS[2]],
      ]
    : [];
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        {OFFSETS.flatMap(y =>
          OFFSETS.map(x => (
            <Circle
              key={`${x}/${y}`}
              cx={x}
              cy={y}
              r={3.75}
              fill={progressTrack}
            />
          )),
        )}
        {axes && (
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={actionBackground}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        )}
        {points.map(([x, y]) => (
          <Circle key={y} cx={x} cy={y} r={9} fill={actionBackground} />
        ))}
      </Svg>
    </View>
  );
}
