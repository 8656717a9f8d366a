import { format } from 'date-fns/format';
import { v4 as createUuid } from 'uuid';
import type { Mutation } from '../types/records';

type WithoutMetadata<Union> = Union extends unknown
  ? Omit<Union, 'id' | 'occurredAt'>
  : never;

/** A mutation's own fields. Give `id` only where it must be known or the same on every device. */
export type MutationInput = WithoutMetadata<Mutation> & { id?: string };

export function createMutation(input: MutationInput): Mutation {
  // The server validates a deadline against the local date, so the UTC offset is included.
  const occurredAt = format(Date.now(), "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
  return { id: createUuid(), occurredAt, ...input };
}
