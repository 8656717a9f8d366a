import { applyMutation, applyMutations } from '../../src/domain/applyMutation';
import type {
  Decision,
  Message,
  Mutation,
  User,
} from '../../src/types/records';
import { buildUser } from '../builders';
import { predictRejectionCode } from '../predictRejectionCode';

export type ServerData = ReturnType<typeof createServerData>;

/** The versioned records of the fake server's only user. */
export function createServerData() {
  const entries = new Map<string, { kind: string; record; version: number }>();
  const rejectionCodes = new Map<string, string | null>();
  const listeners = new Set<() => void>();
  let lastVersion = 0;

  function putRecord(kind: string, id: string, record) {
    entries.delete(id);
    entries.set(id, { kind, record, version: ++lastVersion });
    listeners.forEach(listener => listener());
  }

  const listRecords = (kind: string, since = 0) =>
    [...entries.values()]
      .filter(entry => entry.kind === kind && entry.version > since)
      .map(entry => entry.record);

  function applyToRecords(mutation: Mutation): string | null {
    if (!('decisionId' in mutation)) {
      const { user } = applyMutations(
        { user: data.getUser(), decisions: new Map() },
        [mutation],
      );
      data.updateUser({
        ...user,
        ...('pushToken' in mutation && { pushToken: mutation.pushToken }),
      });
      return null;
    }
    const decision = data.getDecision(mutation.decisionId);
    const code = predictRejectionCode(decision, mutation);
    if (code) {
      return code;
    }
    const result = decision && applyMutation(decision, mutation);
    if (result) {
      data.putDecision(result);
    } else {
      data.deleteDecision(mutation.decisionId);
    }
    return null;
  }

  const data = {
    epoch: 'first-epoch',
    listeners,
    getVersion: () => lastVersion,
    getUser: (): User => entries.get('user')?.record,
    updateUser: (fields: Partial<User>) =>
      putRecord('user', 'user', { ...data.getUser(), ...fields }),
    getDecision: (id: string): Decision | undefined =>
      listRecords('decision').find(item => item.id === id),
    listDecisions: (): Decision[] => listRecords('decision'),
    putDecision: (decision: Decision) =>
      putRecord('decision', decision.id, decision),
    deleteDecision: (id: string) => putRecord('deletion', id, id),
    isDeleted: (id: string) => listRecords('deletion').includes(id),
    listMessages: (decisionId: string): Message[] =>
      listRecords('message').filter(item => item.decisionId === decisionId),
    putMessage: (message: Message) => putRecord('message', message.id, message),

    push(mutation: Mutation) {
      if (!rejectionCodes.has(mutation.id)) {
        rejectionCodes.set(mutation.id, applyToRecords(mutation));
      }
      const code = rejectionCodes.get(mutation.id);
      return { id: mutation.id, status: code ? 'rejected' : 'applied', code };
    },

    pull: (since: number) => ({
      cursor: Math.max(since, lastVersion),
      hasMore: false,
      epoch: data.epoch,
      changes: {
        user: listRecords('user', since)[0] ?? null,
        decisions: listRecords('decision', since),
        messages: listRecords('message', since),
        deletedDecisionIds: listRecords('deletion', since),
      },
    }),

    /** Replaces the user and all records with those of a new user. */
    reset(userFields: Partial<User> = {}) {
      entries.clear();
      lastVersion = 0;
      data.updateUser(buildUser(userFields));
    },
  };
  data.reset();
  return data;
}
