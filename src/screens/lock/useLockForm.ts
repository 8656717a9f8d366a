import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { toCalendarDate } from '../../domain/deadline';
import {
  LOCK_FIELD_NAMES,
  type LockFieldName,
  type LockForm,
  buildInitialLockForm,
  getLockFormErrors,
} from '../../domain/lockForm';
import { shouldSuggestTasks } from '../../domain/tasks';
import { normalizeText } from '../../domain/text';
import { useClock } from '../../hooks/useClock';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useResetToDecision } from '../../hooks/useResetToDecision';
import { useSubmission } from '../../hooks/useSubmission';
import { getTaskSuggestionKey } from '../../storage/taskSuggestionRequests';
import { buildUserKey } from '../../storage/valueKeys';
import type { Decision } from '../../types/records';

/** Only the user's edits are stored, so the other fields follow the coach's latest summary. */
export function useLockForm(
  decision: Decision,
  onInvalid: (fieldName: LockFieldName) => void,
) {
  const { haptics } = useServices();
  const today = useClock(toCalendarDate);
  const [edits, setEdits] = useLocalValue(
    buildUserKey<Partial<LockForm>>(`lockForm/${decision.id}`),
  );
  const [, setSuggestionRequest] = useLocalValue(
    getTaskSuggestionKey(decision.id),
  );
  const [hasAttempted, setHasAttempted] = useState(false);
  const { isSubmitted, submitMutation } = useSubmission();
  const resetToDecision = useResetToDecision(decision.id);
  const form = { ...buildInitialLockForm(decision, today), ...edits };
  const errors = getLockFormErrors(form, today);

  /** Reads the clock again, since midnight can pass during the hold. */
  function validateForm(): boolean {
    const currentErrors = getLockFormErrors(form, toCalendarDate(Date.now()));
    const invalidName = LOCK_FIELD_NAMES.find(name => currentErrors[name]);
    setHasAttempted(true);
    if (invalidName) {
      onInvalid(invalidName);
    }
    return !invalidName;
  }

  async function lockDecision(): Promise<void> {
    if (isSubmitted || !validateForm() || form.deadline === null) {
      return;
    }
    const id = createUuid();
    // Stored first: a request without its lock is ignored, but a lock without it gets no tasks.
    setSuggestionRequest(
      shouldSuggestTasks(decision)
        ? { decisionId: decision.id, lockId: id }
        : undefined,
    );
    const isStored = await submitMutation({
      type: 'lockDecision',
      id,
      decisionId: decision.id,
      lockId: decision.lockId,
      title: normalizeText(form.title),
      chosenOption: normalizeText(form.chosenOption),
      reasoning: normalizeText(form.reasoning),
      category: form.category,
      deadline: form.deadline,
      expectedResult: normalizeText(form.expectedResult) || null,
      confidence: form.confidence,
    });
    if (isStored) {
      haptics.trigger('success');
      resetToDecision('DecisionDetail');
      setEdits(undefined);
    }
  }

  return {
    form,
    typedText: [
      edits?.title,
      edits?.chosenOption,
      edits?.reasoning,
      edits?.expectedResult,
    ]
      .filter(Boolean)
      .join('\n\n'),
    today,
    isSubmitted,
    validateForm,
    lockDecision,
    update: (changes: Partial<LockForm>) => setEdits({ ...edits, ...changes }),
    /** An empty field shows its error only after an attempt to lock. */
    getError: (name: LockFieldName) =>
      hasAttempted || form[name] ? errors[name] : null,
  };
}
