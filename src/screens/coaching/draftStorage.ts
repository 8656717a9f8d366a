import { removeAttemptText } from '../../domain/sendAttempt';
import type { LocalDatabase } from '../../storage/localDatabase';
import {
  type MessageDraft,
  getMessageDraftKey,
} from '../../storage/messageDrafts';
import { getValue } from '../../storage/valueKeys';

type DraftFields = Pick<MessageDraft, 'text' | 'viaVoice' | 'attempt'>;

const EMPTY_DRAFT: DraftFields = { text: '', viaVoice: false };

export function getDraft(
  database: LocalDatabase,
  decisionId: string,
): DraftFields {
  const { values } = database.get();
  return getValue(values, getMessageDraftKey(decisionId)) ?? EMPTY_DRAFT;
}

/** Removes a draft that becomes empty, unless it is a transcript that is still being edited. */
export async function updateDraft(
  database: LocalDatabase,
  decisionId: string,
  changes: Partial<DraftFields>,
): Promise<void> {
  const draft = {
    ...getDraft(database, decisionId),
    ...changes,
    decisionId,
    updatedAt: new Date().toISOString(),
  };
  const isEmpty = draft.text === '' && !draft.viaVoice;
  // The database publishes a failed write, and the app shows it as a notice.
  await database
    .setValue(getMessageDraftKey(decisionId), isEmpty ? undefined : draft)
    .catch(() => {});
}

export function clearDraft(
  database: LocalDatabase,
  decisionId: string,
): Promise<void> {
  return updateDraft(database, decisionId, EMPTY_DRAFT);
}

/** Takes the stored message `messageId` out of the draft, and keeps whatever else was typed. */
export function completeAttempt(
  database: LocalDatabase,
  decisionId: string,
  messageId: string,
): void {
  const { text, attempt } = getDraft(database, decisionId);
  if (attempt?.id === messageId) {
    updateDraft(database, decisionId, {
      text: removeAttemptText(text, attempt),
      viaVoice: false,
      attempt: undefined,
    });
  }
}

export function appendTranscript(
  database: LocalDatabase,
  decisionId: string,
  transcript: string,
): Promise<void> {
  const { text } = getDraft(database, decisionId);
  return updateDraft(database, decisionId, {
    text: text ? `${text}\n\n${transcript}` : transcript,
    viaVoice: true,
  });
}
