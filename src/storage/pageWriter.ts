import { createRejection, needsExplanation } from '../domain/rejection';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { Message, MutationResult, SyncPage } from '../types/records';
import { selectPreloadedIds } from './preloadedDecisions';
import {
  KEYS,
  PREFIXES,
  type StoredData,
  readEntries,
  removeEntries,
  writeEntries,
} from './storageFormat';

/**
 * Stores a pulled page and returns the changed data. The mutations named in `results` leave the
 * outbox. Records, outbox and cursor go in one atomic batch, after the repeatable removals.
 */
export async function writePage(
  storage: KeyValueStorage,
  data: StoredData,
  { changes, cursor, epoch, hasMore }: SyncPage,
  results: readonly MutationResult[],
): Promise<Omit<StoredData, 'values'>> {
  const user = changes.user ?? data.serverRecords.user;
  const decisions = new Map(data.serverRecords.decisions);
  const deletedIds = new Set(changes.deletedDecisionIds);
  const entries: Record<string, unknown> = await mergeConversations(
    storage,
    changes.messages.filter(({ decisionId }) => !deletedIds.has(decisionId)),
  );
  for (const decision of changes.decisions) {
    decisions.set(decision.id, decision);
    entries[PREFIXES.decision + decision.id] = decision;
  }
  deletedIds.forEach(id => decisions.delete(id));
  await removeEntries(
    storage,
    changes.deletedDecisionIds.flatMap(id => [
      PREFIXES.decision + id,
      PREFIXES.conversation + id,
    ]),
  );

  const { outbox, rejections } = acknowledgeMutations(data, results);
  const position = { cursor, epoch, isComplete: !hasMore };
  await writeEntries(storage, {
    ...entries,
    [KEYS.user]: user,
    [KEYS.preloadedIds]: selectPreloadedIds([...decisions.values()]),
    [KEYS.rejections]: rejections,
    [KEYS.outbox]: outbox,
    [KEYS.position]: position,
  });
  return { serverRecords: { user, decisions }, outbox, rejections, position };
}

function acknowledgeMutations(
  data: StoredData,
  results: readonly MutationResult[],
) {
  const codes = new Map(results.map(result => [result.id, result.code]));
  const rejections = data.outbox.flatMap(mutation => {
    const code = codes.get(mutation.id);
    return code ? [createRejection(mutation, code, data.serverRecords)] : [];
  });
  return {
    outbox: data.outbox.filter(mutation => !codes.has(mutation.id)),
    rejections: [
      // A mutation with a derived id can be enqueued, and rejected, more than once.
      ...data.rejections.filter(({ mutation }) => !codes.has(mutation.id)),
      ...rejections.filter(needsExplanation),
    ],
  };
}

/** Returns, by storage key, each conversation that `messages` extend. */
async function mergeConversations(
  storage: KeyValueStorage,
  messages: readonly Message[],
): Promise<Record<string, Message[]>> {
  const getKey = (message: Message) =>
    PREFIXES.conversation + message.decisionId;
  const conversations = await readEntries<Message[]>(storage, [
    ...new Set(messages.map(getKey)),
  ]);
  for (const message of messages) {
    const others =
      conversations
        .get(getKey(message))
        ?.filter(({ id }) => id !== message.id) ?? [];
    conversations.set(getKey(message), [...others, message]);
  }
  conversations.forEach(conversation =>
    conversation.sort((a, b) => a.position - b.position),
  );
  return Object.fromEntries(conversations);
}
