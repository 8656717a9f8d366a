import { extractCode, isPlausibleEmail } from '../../src/domain/emailSignIn';

test.each([
  ['482 913', '482913'],
  ['482-913\n', '482913'],
  ['Your code is 482913\n\nIt works once, for 10 minutes.', '482913'],
  ['٤٨٢٩١٣', '٤٨٢٩١٣'],
  ['48', '48'],
])('extracts the code of %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test.each([
  ['first.last+tag@mail.example.co.uk', true],
  ['zoë@bücher.example', true],
  ['', false],
  ['user@example', false],
  ['user@example..com', false],
  ['user name@example.com', false],
])('judges the address %j plausible: %s', (email, expected) => {
  expect(isPlausibleEmail(email)).toBe(expected);
});
