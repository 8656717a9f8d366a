import type { Decision } from '../types/records';

const EXCERPT_LEAD_WORD_COUNT = 2;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute.
const PLAIN_EQUIVALENTS: Record<string, string> = {
  Æ: 'AE',
  Đ: 'D',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(PLAIN_EQUIVALENTS).join('')}]`,
  'g',
);

// Decisions are immutable, so each is folded once and not on every keystroke.
const foldedTexts = new WeakMap<Decision, string>();

/** Returns the decisions that contain every word of `query`, ignoring case and accents. */
export function searchDecisions(
  decisions: readonly Decision[],
  query: string,
): Decision[] {
  const terms = listTerms(query);
  return decisions.filter(decision =>
    terms.every(term => getFoldedText(decision).includes(term)),
  );
}

/** Returns the text around the first word of `query` that the title lacks, or null without one. */
export function findExcerpt(decision: Decision, query: string): string | null {
  const term = listTerms(query).find(
    candidate => !foldText(decision.title).includes(candidate),
  );
  if (!term) {
    return null;
  }
  const isMatch = (text: string) => foldText(text).includes(term);
  const words = listSearchedFields(decision).find(isMatch)?.split(/\s+/) ?? [];
  const startIndex = Math.max(
    0,
    words.findIndex(isMatch) - EXCERPT_LEAD_WORD_COUNT,
  );
  return (startIndex > 0 ? '…' : '') + words.slice(startIndex).join(' ');
}

function listTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

/** Upper case also maps ß to SS, and both lower-case sigmas to one letter. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toUpperCase()
    .replace(
      REPLACED_CHARACTERS,
      character => PLAIN_EQUIVALENTS[character] ?? character,
    );
}

function getFoldedText(decision: Decision): string {
  const text =
    foldedTexts.get(decision) ??
    foldText(listSearchedFields(decision).join('\n'));
  foldedTexts.set(decision, text);
  return text;
}

function listSearchedFields(decision: Decision): string[] {
  return [
    decision.title,
    decision.chosenOption ?? '',
    decision.reasoning,
    decision.expectedResult ?? '',
    decision.outcome?.note ?? '',
    ...(decision.summary?.options ?? []),
    ...decision.reopens.flatMap(reopen => [
      reopen.reason,
      reopen.previousOption,
      reopen.previousReasoning,
    ]),
  ];
}
