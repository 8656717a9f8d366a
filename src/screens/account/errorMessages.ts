import { ApiError } from '../../api/ApiError';
import { formatCount } from '../../utils/formatting';

export const INVALID_EMAIL_MESSAGE =
  'Check the address. It should look like name@example.com.';

const MESSAGES: Record<string, string> = {
  invalid_email: INVALID_EMAIL_MESSAGE,
  wrong_code: "That code isn't right. Use the latest one we sent.",
  code_expired: 'That code no longer works. Send a new one.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
  network_error: "Couldn't reach Firmday. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
};

/** Returns what to tell the user about a failed account action. */
export function describeError(error: Error): string {
  if (!(error instanceof ApiError)) {
    return "Couldn't save on this phone. Free up some space, then try again.";
  }
  if (error.status === 429) {
    const wait = formatWait(error.retryAfterSeconds ?? 60);
    return `Too many attempts. Try again in ${wait}.`;
  }
  return (
    MESSAGES[error.code] ??
    'Something went wrong on our side. Try again in a moment.'
  );
}

function formatWait(seconds: number): string {
  if (seconds < 60) {
    return formatCount(seconds, 'second');
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}
