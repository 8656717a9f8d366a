import { escapeMarkdown, quoteMarkdown } from '../../src/domain/markdown';

test.each([
  ['# Heading', '\\# Heading'],
  ['**bold** _it_ `code`', '\\*\\*bold\\*\\* \\_it\\_ \\`code\\`'],
  ['![image](x.png)', '!\\[image\\](x.png)'],
  ['<b>&amp;</b>', '\\<b\\>\\&amp;\\</b\\>'],
  ['- item', '\\- item'],
  ['---', '\\---'],
  ['===', '\\=\\=\\='],
  ['1. item', '1\\. item'],
  ['2) item', '2\\) item'],
  ['    indented', 'indented'],
  ['a | b ~~c~~', 'a \\| b \\~\\~c\\~\\~'],
  ['$49 or $59', '\\$49 or \\$59'],
  ['%%hidden%%', '\\%%hidden\\%%'],
  ['https://example.com', 'https\\://example.com'],
  ['www.example.com', 'www\\.example.com'],
  ['C:\\', 'C\\:\\\\'],
  ['one\n# two', 'one \\# two'],
])('escapes %j as %j', (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected);
});

test('leaves ordinary punctuation as typed', () => {
  const text = "1.5 days (maybe): it's 20% cheaper - isn't it?";

  expect(escapeMarkdown(text)).toBe(text);
});

test.each(['\n', '\r\n', '\r'])(
  'keeps the line after %j inside the quote',
  lineBreak => {
    expect(quoteMarkdown(`one${lineBreak}- two`)).toBe('> one  \n> \\- two');
  },
);
