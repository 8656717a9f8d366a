import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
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
  if (remainingSeconds > 0) {
    return (
      <AppText
        variant="small"
        color="captionText"
        align="center"
        style={styles.countdown}
      >
        You can ask for a new code in {remainingSeconds}s
      </AppText>
    );
  }
  return (
    <Button
      variant="plain"
      label={isBusy ? 'Sending…' : 'Send a new code'}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: 12, fontVariant: ['tabular-nums'] },
});
