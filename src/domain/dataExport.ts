import type { Decision, Message, User } from '../types/records';
import type { Rejection } from './rejection';

const FORMAT_VERSION = 1;

export type ExportedDecision = Decision & { messages: Message[] };
export type UnsentMessage = {
  decisionId: string;
  text: string;
  updatedAt: string;
};

export type DataExport = {
  formatVersion: number;
  exportedAt: string;
  user: Omit<User, 'pushToken'> | null;
  /** Newest first. */
  decisions: ExportedDecision[];
  unsentMessages: UnsentMessage[];
  rejectedChanges: readonly Rejection[];
};

type ExportSource = {
  user: User | null;
  decisions: readonly Decision[];
  conversations: ReadonlyMap<string, Message[]>;
  drafts: readonly UnsentMessage[];
  rejections: readonly Rejection[];
};

export function buildDataExport(source: ExportSource, now: Date): DataExport {
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    user: source.user && omitPushToken(source.user),
    decisions: source.decisions
      .map(decision => ({
        ...decision,
        messages: source.conversations.get(decision.id) ?? [],
      }))
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    unsentMessages: source.drafts
      .filter(({ text }) => text.trim() !== '')
      .map(({ decisionId, text, updatedAt }) => ({
        decisionId,
        text,
        updatedAt,
      })),
    rejectedChanges: source.rejections,
  };
}

/** The token addresses a device, and the file can be sent anywhere. */
function omitPushToken(user: User): Omit<User, 'pushToken'> {
  const fields: Omit<User, 'pushToken'> & Partial<User> = { ...user };
  delete fields.pushToken;
  return fields;
}
