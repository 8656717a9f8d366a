import type { components } from './api';

export type Schemas = components['schemas'];

export type User = Schemas['UserRecord'];
export type Decision = Schemas['DecisionRecord'];
export type DecisionStatus = Schemas['DecisionStatus'];
export type Category = Schemas['Category'];
export type Confidence = NonNullable<Decision['confidence']>;
export type Summary = Schemas['SummaryRecord'];
export type Task = Schemas['TaskRecord'];
export type Reopen = Schemas['ReopenRecord'];
export type Outcome = Schemas['OutcomeRecord'];
export type OutcomeResult = Schemas['OutcomeResult'];
export type Message = Schemas['MessageRecord'];

export type Mutation = Schemas['Mutation'];
export type MutationOf<Type extends Mutation['type']> = Extract<
  Mutation,
  { type: Type }
>;
export type MutationResult = Schemas['MutationResult'];
export type RejectionCode = Schemas['RejectionCode'];
export type SyncPage = Schemas['SyncPage'];
export type SessionToken = Schemas['SessionToken'];
