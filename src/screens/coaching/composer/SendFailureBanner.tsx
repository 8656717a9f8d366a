import { ApiError } from '../../../api/ApiError';
import { Banner } from '../../../components/Banner';
import { formatCount } from '../../../utils/formatting';

type SendFailureBannerProps = {
  error: Error | null;
  /** Omit it while the text cannot be sent. */
  onRetry?(): void;
};

export function SendFailureBanner({ error, onRetry }: SendFailureBannerProps) {
  return (
    <Banner
      tone="error"
      message={`Not sent. ${describeFailure(error)}`}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

function describeFailure(error: Error | null): string {
  if (!(error instanceof ApiError)) {
    return 'Your message is saved.';
  }
  switch (error.code) {
    case 'quota_exceeded':
      return 'A new decision needs Pro.';
    case 'rate_limited':
      return `Too many messages at once. Wait ${formatCount(
        error.retryAfterSeconds ?? 60,
        'second',
      )}.`;
    case 'timeout':
    case 'model_timeout':
      return 'The coach took too long.';
    case 'network_error':
      return "Couldn't reach the coach.";
    default:
      return "The coach couldn't answer.";
  }
}
