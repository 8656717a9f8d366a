import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { type ClosedDecision, isClosed, isLocked } from '../../domain/decision';
import { MAX_OUTCOME_VALUE, formatPrediction } from '../../domain/outcome';
import { LAYOUT } from '../../theme/layout';
import type { Decision } from '../../types/records';
import { formatDay } from '../../utils/formatting';
import { CountdownRow } from './CountdownRow';
import { LabelledText } from './LabelledText';

/** The first card: a countdown, an outcome or a reopen, with the chosen option. */
export function StatusCard({ decision }: { decision: Decision }) {
  if (isClosed(decision)) {
    return <OutcomeCard decision={decision} />;
  }
  if (isLocked(decision)) {
    return (
      <CardGroup>
        <CountdownRow decision={decision} />
        <LabelledText label="You chose" weight="medium">
          {decision.chosenOption}
        </LabelledText>
      </CardGroup>
    );
  }
  return (
    <CardGroup>
      <StatusRow
        decision={decision}
        title="Still deciding"
        subtitle="No deadline until you lock it"
      />
      {decision.chosenOption !== null && (
        <LabelledText label="You had chosen" weight="medium">
          {decision.chosenOption}
        </LabelledText>
      )}
    </CardGroup>
  );
}

function OutcomeCard({ decision }: { decision: ClosedDecision }) {
  const { note, value } = decision.outcome;
  const prediction = formatPrediction(decision);
  return (
    <CardGroup>
      <StatusRow
        decision={decision}
        title={`Closed ${formatDay(new Date(decision.closedAt))}`}
        subtitle={`Value ${value} of ${MAX_OUTCOME_VALUE}`}
      />
      <LabelledText label="You chose" weight="medium">
        {decision.chosenOption}
      </LabelledText>
      {prediction !== null && (
        <LabelledText label="Your prediction">{prediction}</LabelledText>
      )}
      {note !== '' && <LabelledText label="What happened">{note}</LabelledText>}
    </CardGroup>
  );
}

type StatusRowProps = { decision: Decision; title: string; subtitle: string };

function StatusRow({ decision, title, subtitle }: StatusRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText weight="semiBold">{title}</AppText>
        <AppText variant="caption" color="captionText">
          {subtitle}
        </AppText>
      </View>
      <StatusBadge decision={decision} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: LAYOUT.gap,
    paddingVertical: 16,
  },
  texts: { flex: 1, gap: 2 },
});
