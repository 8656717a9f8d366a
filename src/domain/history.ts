import { startOfMonth } from 'date-fns/startOfMonth';
import type { Decision } from '../types/records';
import { isClosed } from './decision';

type HistoryMonth = { monthStart: Date; decisions: Decision[] };

export function isReopened(decision: Decision): boolean {
  return decision.status === 'reopened';
}

export function isInHistory(decision: Decision): boolean {
  return isClosed(decision) || isReopened(decision);
}

/** Returns the time of the close, or of the latest reopen, in epoch milliseconds. */
export function getHistoryTime(decision: Decision): number {
  const { closedAt, reopens, createdAt } = decision;
  return Date.parse(
    closedAt ?? reopens[reopens.length - 1]?.createdAt ?? createdAt,
  );
}

/** Groups by month in the device's time zone. Months and decisions are newest first. */
export function groupByMonth(decisions: readonly Decision[]): HistoryMonth[] {
  const entries = decisions
    .map(decision => ({ decision, time: getHistoryTime(decision) }))
    .sort(
      (a, b) => b.time - a.time || (a.decision.id < b.decision.id ? -1 : 1),
    );
  const months: HistoryMonth[] = [];
  for (const { decision, time } of entries) {
    const month = months[months.length - 1];
    if (month && time >= month.monthStart.getTime()) {
      month.decisions.push(decision);
    } else {
      months.push({ monthStart: startOfMonth(time), decisions: [decision] });
    }
  }
  return months;
}
