const MAX_NAME_LENGTH = 100;
const MAX_STACK_LENGTH = 8000;

/** Returns the name and stack frames of `error`. Its message can hold user text, and is left out. */
export function summarizeError(error: unknown): {
  errorName: string;
  stack: string;
} {
  if (!(error instanceof Error)) {
    return { errorName: typeof error, stack: '' };
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return {
    errorName: error.name.slice(0, MAX_NAME_LENGTH),
    stack: frames.join('\n').slice(0, MAX_STACK_LENGTH),
  };
}
