import { MAX_TASK_COUNT } from '../../domain/decision';
import type { Rejection } from '../../domain/rejection';
import type { Mutation, MutationOf } from '../../types/records';

export type WrittenText = { label: string; text: string };

function describeTaskUpdate(
  { title, done }: MutationOf<'updateTask'>,
  taskName: string,
): string {
  if (title != null) {
    return `You renamed ${taskName}.`;
  }
  if (done != null) {
    return `You ${done ? 'ticked' : 'unticked'} ${taskName}.`;
  }
  return `You scheduled ${taskName}.`;
}

/** Returns the sentence that says what the user did. */
export function describeAction({ mutation, taskTitle }: Rejection): string {
  const taskName = taskTitle ? `“${taskTitle}”` : 'a task';
  switch (mutation.type) {
    case 'lockDecision':
      return 'You locked this decision.';
    case 'reopenDecision':
      return 'You reopened this decision.';
    case 'closeDecision':
      return 'You logged an outcome.';
    case 'deleteDecision':
      return 'You deleted this draft.';
    case 'createTask':
      return 'You added a task.';
    case 'updateTask':
      return describeTaskUpdate(mutation, taskName);
    case 'reorderTasks':
      return 'You reordered the tasks.';
    case 'deleteTask':
      return `You deleted ${taskName}.`;
    case 'updateUser':
    case 'saveDecisionType':
      return 'You changed a setting.';
  }
}

function describeStatusConflict({ type }: Mutation): string {
  switch (type) {
    case 'lockDecision':
    case 'deleteDecision':
      return 'Another device had already locked it.';
    case 'reopenDecision':
    case 'closeDecision':
      return 'Another device had already reopened or closed the decision.';
    default:
      return "The decision was no longer locked, so its tasks couldn't change.";
  }
}

/** Returns the sentence that says why the server refused the mutation. */
export function describeCause({ mutation, code }: Rejection): string {
  switch (code) {
    case 'stale_lock':
      return mutation.type === 'lockDecision'
        ? 'Another device locked it first, and that lock stands.'
        : 'Another device had locked the decision since, so this no longer applies.';
    case 'invalid_status':
      return describeStatusConflict(mutation);
    case 'decision_not_found':
      return 'The decision had been deleted.';
    case 'task_not_found':
      return 'The task had been deleted.';
    case 'invalid_deadline':
      return 'Its deadline was in the past or over a year away. Lock it again with another date.';
    case 'task_limit_exceeded':
      return `A decision holds at most ${MAX_TASK_COUNT} tasks. Delete one, then add it again.`;
    default:
      return "Firmday couldn't accept the change. Update the app, then try again.";
  }
}

function listTextFields(mutation: Mutation): [string, string?][] {
  switch (mutation.type) {
    case 'lockDecision':
      return [
        ['Title', mutation.title],
        ['Choice', mutation.chosenOption],
        ['Reasoning', mutation.reasoning],
        ['Expected result', mutation.expectedResult ?? undefined],
      ];
    case 'reopenDecision':
      return [['Reason', mutation.reason]];
    case 'closeDecision':
      return [['Note', mutation.note]];
    case 'createTask':
    case 'updateTask':
      return [['Task', mutation.title ?? undefined]];
    default:
      return [];
  }
}

/** Returns every non-empty text that the user wrote for `mutation`. */
export function listWrittenTexts(mutation: Mutation): WrittenText[] {
  return listTextFields(mutation).flatMap(([label, text]) =>
    text ? [{ label, text }] : [],
  );
}

/** A single text is copied bare, so that it can be pasted into its field. */
export function formatForClipboard(texts: WrittenText[]): string {
  return texts
    .map(({ label, text }) => (texts.length > 1 ? `${label}: ${text}` : text))
    .join('\n\n');
}
