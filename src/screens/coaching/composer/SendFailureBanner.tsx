import { ApiError } from '../../../api/ApiError';
import { Banner } from '../../../components/Banner';
import { useHasPro } from '../../../hooks/useHasPro';
import { formatCount } from '../../../utils/formatting';

const SAVED_MESSAGE = 'Your message is saved.';

type SendFailureBannerProps = {
  error: Error | null;
  /** Omit it while the text cannot be sent. */
  onRetry?(): void;
};

export function SendFailureBanner({ error, onRetry }: SendFailureBannerProps) {
  const isPro = useHasPro();
  return (
    <Banner
      tone="error"
      message={`Not sent. ${describeFailure(error, isPro)}`}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

function describeFailure(error: Error | null, isPro: boolean): string {
  if (!(error instanceof ApiError)) {
    return SAVED_MESSAGE;
  }
  switch (error.code) {
    case 'quota_exceeded':
      return isPro ? SAVED_MESSAGE : 'A new decision needs Pro.';
    case 'sign_in_required':
      return 'Sign in again in Settings first.';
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
