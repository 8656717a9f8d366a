import type { SendAttempt } from '../domain/sendAttempt';
import { type ValueKey, buildUserKey, listValues } from './valueKeys';

/** Unsent text of a coaching session. Until its first reply, it is all there is of a decision. */
export type MessageDraft = {
  decisionId: string;
  text: string;
  viaVoice: boolean;
  updatedAt: string;
  /** The latest send. Its text stays in `text` until the message is stored on this device. */
  attempt?: SendAttempt;
};

export function getMessageDraftKey(decisionId: string): ValueKey<MessageDraft> {
  return buildUserKey(`messageDraft/${decisionId}`);
}

export function listMessageDrafts(
  values: ReadonlyMap<string, unknown>,
): MessageDraft[] {
  return listValues(values, getMessageDraftKey(''));
}
