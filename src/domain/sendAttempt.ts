import { v4 as createUuid } from 'uuid';
import { normalizeText } from './text';

/** A message that was handed to the server, which stores each `id` once. */
export type SendAttempt = { id: string; text: string };

const SEPARATOR = '\n\n';

/** Repeats `failedAttempt` for the same text. The server would ignore a new text under its id. */
export function createAttempt(
  text: string,
  failedAttempt: SendAttempt | undefined,
): SendAttempt {
  const normalizedText = normalizeText(text);
  return failedAttempt?.text === normalizedText
    ? failedAttempt
    : { id: createUuid(), text: normalizedText };
}

/** Returns the draft text that holds `attempt` and the `text` typed while it was being sent. */
export function prependAttemptText(text: string, attempt: SendAttempt): string {
  return text === '' ? attempt.text : attempt.text + SEPARATOR + text;
}

/** The inverse of `prependAttemptText`. Returns `text` whole if the attempt's part was edited. */
export function removeAttemptText(text: string, attempt: SendAttempt): string {
  const prefix = attempt.text + SEPARATOR;
  if (text.startsWith(prefix)) {
    return text.slice(prefix.length);
  }
  return normalizeText(text) === attempt.text ? '' : text;
}
