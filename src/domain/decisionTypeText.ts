import {
  type DecisionType,
  type FollowThrough,
  type Speed,
  type Trigger,
  formatDays,
} from './decisionType';
import { getProfile } from './decisionTypeProfiles';

export type AxisDescription = {
  label: string;
  value: string;
  evidence: string;
};

const VALUE_LABELS: Record<Speed | FollowThrough | Trigger, string> = {
  fast: 'Fast',
  steady: 'Steady',
  slow: 'Slow',
  high: 'High',
  mid: 'Mid',
  low: 'Low',
  evidence: 'Evidence',
  deadline: 'Deadline',
  dialogue: 'Dialogue',
};

const TRIGGER_PHRASES: Record<Trigger, string> = {
  evidence: 'after you put numbers on it',
  deadline: 'within 48 hours of the deadline',
  dialogue: 'after a long conversation',
};

export function describeAxes(type: DecisionType): AxisDescription[] {
  const { speed, followThrough, trigger } = type.axes;
  const formatShare = (count: number) =>
    `${count.toLocaleString()} of ${type.basedOnCount.toLocaleString()}`;
  const duration = formatDays(type.medianDaysToLock);
  return [
    {
      label: 'Speed',
      value: VALUE_LABELS[speed],
      evidence: `Median ${duration} from first message to lock.`,
    },
    {
      label: 'Follow-through',
      value: VALUE_LABELS[followThrough],
      evidence: `You acted on ${formatShare(
        type.actedOnCount,
      )} closed decisions.`,
    },
    {
      label: 'What gets you to commit',
      value: VALUE_LABELS[trigger],
      evidence:
        type.triggerCount > 0
          ? `${formatShare(type.triggerCount)} locks came ${
              TRIGGER_PHRASES[trigger]
            }.`
          : 'No pattern stands out yet.',
    },
  ];
}

/** The text names no decision and no category, since it is meant for other people. */
export function formatShareText({ axes, basedOnCount }: DecisionType): string {
  const { name, description } = getProfile(axes);
  return [
    `My decision type is ${name}.`,
    `“${description}”`,
    '',
    `Speed: ${VALUE_LABELS[axes.speed]}`,
    `Follow-through: ${VALUE_LABELS[axes.followThrough]}`,
    `What gets me to commit: ${VALUE_LABELS[axes.trigger]}`,
    '',
    `One of 27 types in Firmday, from ${basedOnCount.toLocaleString()} of my own decisions.`,
  ].join('\n');
}
