import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** A chart shows only the latest values, so its size and cost do not grow with the history. */
const MAX_MARK_COUNT = 7;
const MARK_SIZE = 14;
const MARK_STEP = 19;
const MIN_BAR_HEIGHT = 4;
const OUTLINE_WIDTH = 1.5;
const CHART_WIDTH = (MAX_MARK_COUNT - 1) * MARK_STEP + MARK_SIZE;
const CHART_HEIGHT = 24;

/** One dot per decision, filled when it was acted on. The latest is on the right. */
export function FollowThroughChart({ flags }: { flags: readonly boolean[] }) {
  const { actionBackground, captionText } = useTheme().colors;
  return (
    <ChartFrame>
      {flags.slice(-MAX_MARK_COUNT).map((wasActedOn, index) => (
        <Circle
          key={index}
          cx={index * MARK_STEP + MARK_SIZE / 2}
          cy={CHART_HEIGHT / 2}
          r={(MARK_SIZE - OUTLINE_WIDTH) / 2}
          fill={wasActedOn ? actionBackground : 'none'}
          stroke={wasActedOn ? actionBackground : captionText}
          strokeWidth={OUTLINE_WIDTH}
        />
      ))}
    </ChartFrame>
  );
}

/** One bar per decision. The full height is the highest value shown, and at least one day. */
export function DaysToActChart({ values }: { values: readonly number[] }) {
  const { actionBackground } = useTheme().colors;
  const shownValues = values.slice(-MAX_MARK_COUNT);
  const heightPerDay = CHART_HEIGHT / Math.max(1, ...shownValues);
  return (
    <ChartFrame>
      {shownValues.map((days, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, days * heightPerDay);
        return (
          <Rect
            key={index}
            x={index * MARK_STEP}
            y={CHART_HEIGHT - height}
            width={MARK_SIZE}
            height={height}
            rx={Math.min(4, height / 2)}
            fill={actionBackground}
          />
        );
      })}
    </ChartFrame>
  );
}

function ChartFrame({ children }: PropsWithChildren) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="xMinYMid meet"
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: CHART_WIDTH },
});
