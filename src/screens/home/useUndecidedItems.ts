import { useIsFocused } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';
import {
  getLastActivityTime,
  isIdle,
  isUndecided,
  wasEverLocked,
} from '../../domain/decision';
import { normalizeText } from '../../domain/text';
import { useClock } from '../../hooks/useClock';
import { useLocalState } from '../../hooks/useLocalState';
import { useDecisions } from '../../hooks/useRecords';
import {
  type MessageDraft,
  listMessageDrafts,
} from '../../storage/messageDrafts';
import type { Decision } from '../../types/records';
import { formatCount } from '../../utils/formatting';

export type UndecidedItem = {
  decisionId: string;
  title: string;
  /** A function, because date arithmetic is slow and only the first rows are shown. */
  formatSubtitle(): string;
  lastActivityTime: number;
  isIdle: boolean;
  isDeletable: boolean;
};

/** Returns drafts, reopened decisions and unsent first messages, most recently active first. */
export function useUndecidedItems(): UndecidedItem[] {
  const decisions = useDecisions(isUndecided);
  const isFocused = useIsFocused();
  const unsentDrafts = useLocalState(
    ({ values, records, deferredDecisionIds }) =>
      listMessageDrafts(values).filter(
        draft =>
          !records.decisions.has(draft.decisionId) &&
          !deferredDecisionIds.has(draft.decisionId) &&
          normalizeText(draft.text) !== '',
      ),
    // Each keystroke of a first message changes its draft, on a screen above Home.
    { isPaused: !isFocused },
  );
  const today = useClock(now => startOfDay(now).getTime());
  return useMemo(
    () =>
      [
        ...decisions.map(decision => describeDecision(decision, today)),
        ...unsentDrafts.map(draft => describeUnsentDraft(draft, today)),
      ].sort((a, b) => b.lastActivityTime - a.lastActivityTime),
    [decisions, unsentDrafts, today],
  );
}

function describeDecision(decision: Decision, today: number): UndecidedItem {
  return {
    decisionId: decision.id,
    title: decision.title,
    formatSubtitle: () => describeProgress(decision, today),
    lastActivityTime: getLastActivityTime(decision),
    isIdle: isIdle(decision, today),
    isDeletable: !wasEverLocked(decision),
  };
}

function describeProgress(decision: Decision, today: number): string {
  const lastReopen = decision.reopens[decision.reopens.length - 1];
  if (lastReopen) {
    return `Reopened · ${formatAge(lastReopen.createdAt, today)}`;
  }
  const openDays = differenceInCalendarDays(today, decision.createdAt);
  const age =
    openDays < 1 ? 'started today' : `open ${formatCount(openDays, 'day')}`;
  return `${decision.isReady ? 'Ready to lock' : 'Draft'} · ${age}`;
}

function describeUnsentDraft(
  draft: MessageDraft,
  today: number,
): UndecidedItem {
  return {
    decisionId: draft.decisionId,
    title: normalizeText(draft.text),
    formatSubtitle: () => `Not sent yet · ${formatAge(draft.updatedAt, today)}`,
    lastActivityTime: Date.parse(draft.updatedAt),
    isIdle: false,
    isDeletable: true,
  };
}

function formatAge(timestamp: string, today: number): string {
  const days = differenceInCalendarDays(today, timestamp);
  if (days < 1) {
    return 'today';
  }
  return days === 1 ? 'yesterday' : `${days} days ago`;
}
