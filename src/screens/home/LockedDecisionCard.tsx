import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LockedSummary } from '../../components/LockedCardLayout';
import { Touchable } from '../../components/Touchable';
import {
  CATEGORY_LABELS,
  type LockedDecision,
  canLogOutcome,
  countDoneTasks,
  isLocked,
} from '../../domain/decision';
import { useClock } from '../../hooks/useClock';
import { useCountdown } from '../../hooks/useCountdown';
import { useDecision } from '../../hooks/useRecords';
import { LAYOUT } from '../../theme/layout';
import { NextTask } from './NextTask';

/** Reads its own decision, so that a change to a task renders no other part of Home. */
export const LockedDecisionCard = memo(function LockedDecisionCardView({
  decisionId,
}: {
  decisionId: string;
}) {
  const decision = useDecision(decisionId);
  return decision && isLocked(decision) ? (
    <CardContent decision={decision} />
  ) : null;
});

function CardContent({ decision }: { decision: LockedDecision }) {
  const navigation = useNavigation();
  const isOutcomeDue = useClock(now => canLogOutcome(decision, now));
  const params = { decisionId: decision.id };
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('DecisionDetail', params)}>
        <LockedSummary
          category={CATEGORY_LABELS[decision.category]}
          title={decision.title}
          countdown={<CountdownBadge deadline={decision.deadline} />}
          doneCount={countDoneTasks(decision)}
          taskCount={decision.tasks.length}
        />
      </Touchable>
      <NextTask decision={decision} />
      {isOutcomeDue && (
        <Button
          label="Log outcome"
          variant="secondary"
          isCompact
          style={styles.outcomeButton}
          onPress={() => navigation.navigate('Outcome', params)}
        />
      )}
    </Card>
  );
}

function CountdownBadge({ deadline }: { deadline: string }) {
  const { text, tone, urgency } = useCountdown(deadline);
  return (
    <Badge
      label={text}
      tone={tone}
      icon={urgency === 'overdue' ? 'alert-circle-outline' : 'clock-outline'}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginTop: LAYOUT.gap },
  outcomeButton: { marginTop: 10 },
});
