import {
  prependAttemptText,
  removeAttemptText,
} from '../../src/domain/sendAttempt';

const attempt = { id: 'id', text: 'Yes' };

test.each(['', ' ', '\n', 'Yes', 'And\n\nmore '])(
  'restores the text %j typed during a send',
  text => {
    expect(removeAttemptText(prependAttemptText(text, attempt), attempt)).toBe(
      text,
    );
  },
);

test('keeps an edited text whole', () => {
  expect(removeAttemptText('Yesterday', attempt)).toBe('Yesterday');
});

test('ignores whitespace added to the sent text', () => {
  expect(removeAttemptText('Yes ', attempt)).toBe('');
});
