import type { Summary } from '../src/types/records';
import { buildDraft, buildTask, getDateIn } from './builders';
import { READY_SUMMARY } from './server/coachingRoutes';

export function buildSummary(fields: Partial<Summary> = {}): Summary {
  return { ...READY_SUMMARY, proposedDeadline: getDateIn(7), ...fields };
}

export function buildReadyDraft(summaryFields: Partial<Summary> = {}) {
  return buildDraft({ isReady: true, summary: buildSummary(summaryFields) });
}

export function buildTasks(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildTask({ title: `Task ${index + 1}` }),
  );
}
