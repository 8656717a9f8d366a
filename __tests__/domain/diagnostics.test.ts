import { summarizeError } from '../../src/domain/diagnostics';

test('keeps the stack frames', () => {
  expect(summarizeError(new Error('failed')).stack).toContain(__filename);
});

test('drops a line of the message that resembles a stack frame', () => {
  const error = new Error('Meet Sam\n    at the office:10:30');

  expect(summarizeError(error).stack).not.toContain('office');
});

test('reports only the type of a thrown string', () => {
  expect(summarizeError('Meet Sam')).toEqual({
    errorName: 'string',
    stack: '',
  });
});

test("truncates the stack to the server's limit", () => {
  const error = new Error('failed');
  error.stack = '    at render (index.bundle:1:2)\n'.repeat(1000);

  expect(summarizeError(error).stack).toHaveLength(8000);
});
