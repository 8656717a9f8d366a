import { type ValueKey, buildUserKey, listValues } from './valueKeys';

/** Unsent text of a coaching session. Until its first reply, it is all there is of a decision. */
export type MessageDraft = {
  decisionId: string;
  text: string;
  viaVoice: boolean;
  updatedAt: string;
};

export function getMessageDraftKey(decisionId: string): ValueKey<MessageDraft> {
  return buildUserKey(`messageDraft/${decisionId}`);
}

export function listMessageDrafts(
  values: ReadonlyMap<string, unknown>,
): MessageDraft[] {
  return listValues(values, getMessageDraftKey(''));
}
