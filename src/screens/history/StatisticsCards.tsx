import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardPair } from '../../components/CardPair';
import { isClosed, isOverdue } from '../../domain/decision';
import { isReopened } from '../../domain/history';
import { type Statistics, computeStatistics } from '../../domain/statistics';
import { useClock } from '../../hooks/useClock';
import { useDecisions, useLocks } from '../../hooks/useRecords';
import { ForecastCard } from './ForecastCard';
import { DaysToActChart, FollowThroughChart } from './StatisticsCharts';

export const MIN_STATISTIC_CARD_WIDTH = 130;

export function StatisticsCards() {
  const closedDecisions = useDecisions(isClosed);
  const statistics = useMemo(
    () => computeStatistics(closedDecisions),
    [closedDecisions],
  );
  return (
    <>
      <CardPair minCardWidth={MIN_STATISTIC_CARD_WIDTH}>
        <FollowThroughStatistic statistics={statistics} />
        <DaysToActStatistic statistics={statistics} />
      </CardPair>
      {statistics.forecast && (
        <ForecastCard
          forecast={statistics.forecast}
          closedCount={closedDecisions.length}
        />
      )}
    </>
  );
}

/** The caption also counts the decisions that the rate leaves out. */
function FollowThroughStatistic({ statistics }: { statistics: Statistics }) {
  const { followThroughPercent, actedOnCount, actedOnFlags } = statistics;
  const locks = useLocks();
  const reopenedCount = useDecisions(isReopened).length;
  const overdueCount = useClock(
    now => locks.filter(lock => isOverdue(lock, now)).length,
  );
  const hasValue = followThroughPercent !== null;
  const openCounts = [
    overdueCount > 0 && `${overdueCount}\u00a0overdue`,
    reopenedCount > 0 && `${reopenedCount}\u00a0reopened`,
  ];
  const captionLines = [
    hasValue
      ? `Acted on ${actedOnCount.toLocaleString()} of ${actedOnFlags.length.toLocaleString()}`
      : 'Nothing closed yet',
    openCounts.filter(Boolean).join('\u00a0· '),
  ];
  return (
    <Statistic
      label="Follow-through"
      value={hasValue ? `${followThroughPercent}%` : null}
      caption={captionLines.filter(Boolean).join('\n')}
    >
      <FollowThroughChart flags={actedOnFlags} />
    </Statistic>
  );
}

function DaysToActStatistic({ statistics }: { statistics: Statistics }) {
  const { medianDaysToAct, daysToAct, actedOnFlags } = statistics;
  const emptyCaption =
    actedOnFlags.length > 0 ? 'No task ticked' : 'Nothing closed yet';
  const value = medianDaysToAct?.toLocaleString(undefined, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return (
    <Statistic
      label="Days to first task"
      value={value ?? null}
      caption={value ? 'Median' : emptyCaption}
    >
      <DaysToActChart values={daysToAct} />
    </Statistic>
  );
}

type StatisticProps = PropsWithChildren<{
  label: string;
  value: string | null;
  caption: string;
}>;

/** `children` is the chart, which shows only with a value. */
function Statistic({ label, value, caption, children }: StatisticProps) {
  return (
    <View accessible style={styles.statistic}>
      <AppText
        variant="caption"
        weight="medium"
        color="captionText"
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="statistic" color={value ? 'text' : 'captionText'}>
        {value ?? '—'}
      </AppText>
      {value !== null && children}
      <AppText variant="caption" color="captionText">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { gap: 4 },
  // Keeps the longer label on one line on a 320-point screen.
  label: { letterSpacing: -0.2 },
});
