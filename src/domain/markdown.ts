const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

// CommonMark's inline syntax, and the common extensions: tables, math, highlights, hidden
// comments and bare links.
const INLINE_SYNTAX = /[\\`*_[\]{}<>&~|#$^=@]|%(?=%)|:(?=\S)/g;
const BARE_DOMAIN = /(www)\./gi;
const BULLET_MARKER = /^[-+]/;
const NUMBER_MARKER = /^(\d+)([.)])(?=\s|$)/;

/** Returns Markdown that renders as `text`, on one line. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(BARE_DOMAIN, '$1\\.')
    .replace(BULLET_MARKER, '\\$&')
    .replace(NUMBER_MARKER, '$1\\$2');
}

/** Returns a block quote that renders as `text`, with its line breaks. */
export function quoteMarkdown(text: string): string {
  return text
    .split(LINE_BREAK)
    .map(line => `> ${escapeMarkdown(line)}`)
    .join('  \n');
}
