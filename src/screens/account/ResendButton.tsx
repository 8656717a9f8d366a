import { useSyncExternalStore } from 'react';
import { Button } from '../../components/Button';

type ResendButtonProps = {
  /** Epoch milliseconds. */
  resendAt: number;
  isBusy: boolean;
  onPress(): void;
};

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

export function ResendButton({ resendAt, isBusy, onPress }: ResendButtonProps) {
  const remainingSeconds = useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((resendAt - Date.now()) / 1000)),
  );
  const label =
    remainingSeconds > 0
      ? `Send a new code in ${remainingSeconds}s`
      : 'Send a new code';
  return (
    <Button
      variant="plain"
      label={isBusy ? 'Sending…' : label}
      isBusy={isBusy}
      isDisabled={remainingSeconds > 0}
      onPress={onPress}
    />
  );
}
