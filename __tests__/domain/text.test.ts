import { normalizeText } from '../../src/domain/text';

test('keeps the character before a lone low surrogate', () => {
  expect(normalizeText('ab\udc00c')).toBe('ab\ufffdc');
});
