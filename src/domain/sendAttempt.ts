import { normalizeText } from './text';

/** A message that was handed to the server, which stores each `id` once. */
export type SendAttempt = { id: string; text: string };

const SEPARATOR = '\n\n';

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
