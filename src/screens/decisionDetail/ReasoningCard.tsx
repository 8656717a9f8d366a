import { CardGroup } from '../../components/Card';
import { listAlternatives } from '../../domain/decisionHistory';
import { formatPrediction } from '../../domain/outcome';
import type { Decision } from '../../types/records';
import { LabelledText } from './LabelledText';

/** What the user had in mind at the lock. Parts that they left empty are omitted. */
export function ReasoningCard({ decision }: { decision: Decision }) {
  const { options, isChoiceExcluded } = listAlternatives(decision);
  // A closed decision shows its prediction beside its outcome.
  const prediction = decision.outcome ? null : formatPrediction(decision);
  const rows = [
    { label: 'If it gets hard', text: decision.summary?.contingencyPlan },
    { label: 'Because', text: decision.reasoning },
    { label: 'Your prediction', text: prediction },
    {
      label: isChoiceExcluded ? 'Passed over' : 'Options you weighed',
      text: options.join('\n'),
    },
  ].filter(({ text }) => text);

  return rows.length === 0 ? null : (
    <CardGroup>
      {rows.map(({ label, text }) => (
        <LabelledText key={label} label={label} variant="small">
          {text}
        </LabelledText>
      ))}
    </CardGroup>
  );
}
