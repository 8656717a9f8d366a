export const TEXT_LIMITS = {
  title: { name: 'title', min: 1, max: 120 },
  chosenOption: { name: 'choice', min: 1, max: 300 },
  reasoning: { name: 'reasoning', min: 0, max: 2000 },
  expectedResult: { name: 'expected result', min: 0, max: 300 },
  taskTitle: { name: 'task', min: 1, max: 140 },
  reopenReason: { name: 'reason', min: 10, max: 2000 },
  outcomeNote: { name: 'note', min: 0, max: 2000 },
  message: { name: 'message', min: 1, max: 2000 },
} as const;

type TextFieldName = keyof typeof TEXT_LIMITS;

// A pair, or a lone surrogate. With the u flag, Babel's output also matches the preceding character.
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Drops NUL, replaces lone surrogates and trims, as the server does. */
export function normalizeText(text: string): string {
  return text
    .split('\0')
    .join('')
    .replace(SURROGATES, match => (match.length === 2 ? match : '\ufffd'))
    .trim();
}

/** Counts the Unicode code points of the normalized text. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Returns the message to show beside the field, or null when `text` is within its limits. */
export function getTextError(
  fieldName: TextFieldName,
  text: string,
): string | null {
  const { name, min, max } = TEXT_LIMITS[fieldName];
  const length = countCharacters(text);
  if (length > max) {
    return `Keep the ${name} under ${max.toLocaleString('en')} characters.`;
  }
  if (length < min) {
    return min === 1
      ? `Write the ${name} first.`
      : `Write at least ${min} characters.`;
  }
  return null;
}
