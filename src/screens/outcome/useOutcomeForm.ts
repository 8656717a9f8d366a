import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getTextError, normalizeText } from '../../domain/text';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useSubmission } from '../../hooks/useSubmission';
import { buildUserKey } from '../../storage/valueKeys';
import type { Decision, OutcomeResult } from '../../types/records';

type OutcomeForm = {
  result: OutcomeResult | null;
  value: number | null;
  note: string;
};

type StoredForm = OutcomeForm & { lockId?: string | null };

export type OutcomeFieldName = keyof OutcomeForm;

const EMPTY_FORM: OutcomeForm = { result: null, value: null, note: '' };

/** Answers about an earlier lock are dropped. The note stays, since the user typed it. */
function restoreForm(stored: StoredForm, lockId: string | null): OutcomeForm {
  const isOutdated = stored.lockId !== undefined && stored.lockId !== lockId;
  return isOutdated ? { ...EMPTY_FORM, note: stored.note } : stored;
}

type Callbacks = {
  onInvalid(fieldName: OutcomeFieldName): void;
  onSaved(): void;
};

export function useOutcomeForm(
  decision: Decision,
  { onInvalid, onSaved }: Callbacks,
) {
  const { haptics } = useServices();
  const { lockId } = decision;
  const [storedForm, setForm] = useLocalValue(
    buildUserKey<StoredForm>(`outcomeForm/${decision.id}`),
  );
  const form = restoreForm(storedForm ?? EMPTY_FORM, lockId);
  const [hasAttempted, setHasAttempted] = useState(false);
  const { isSubmitted, submitMutation } = useSubmission();
  const { result, value, note } = form;
  const errors = {
    result: result === null ? 'Choose what happened.' : null,
    value: value === null ? 'Choose a number from 1 to 5.' : null,
    note: getTextError('outcomeNote', note),
  };

  async function saveOutcome(): Promise<void> {
    setHasAttempted(true);
    if (result === null) {
      return onInvalid('result');
    }
    if (value === null) {
      return onInvalid('value');
    }
    if (errors.note) {
      return onInvalid('note');
    }
    const isStored = await submitMutation({
      type: 'closeDecision',
      decisionId: decision.id,
      lockId,
      result,
      value,
      note: normalizeText(note),
    });
    if (isStored) {
      haptics.trigger('success');
      onSaved();
      setForm(undefined);
    }
  }

  return {
    form,
    isSubmitted,
    saveOutcome,
    update: (changes: Partial<OutcomeForm>) =>
      setForm({ ...form, ...changes, lockId }),
    /** An empty field shows its error only after an attempt to save. */
    getError: (name: OutcomeFieldName) =>
      hasAttempted || form[name] ? errors[name] : null,
  };
}
