import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useClient } from '../../context/ClientContext';
import { useServices } from '../../context/ServicesContext';
import { isUserChange } from '../../domain/rejection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalState } from '../../hooks/useLocalState';
import { useSessionStatus } from '../../hooks/useSessionStatus';
import { formatCount } from '../../utils/formatting';

/** Returns why the device is not syncing, or null when it is. */
function useSyncProblem(): string | null {
  const { hasFailed } = useClient().syncClient;
  const hasSyncFailed = useSyncExternalStore(
    hasFailed.subscribe,
    hasFailed.get,
  );
  const isOnline = useIsOnline();
  if (useSessionStatus() === 'signInRequired') {
    return 'Sign in to sync again.';
  }
  if (!isOnline) {
    return 'Offline. Sync resumes when you reconnect.';
  }
  return hasSyncFailed ? "Couldn't sync. Firmday keeps trying." : null;
}

export function SyncStatusLine() {
  const { appVersion } = useServices().device.getInfo();
  const problem = useSyncProblem();
  const pendingCount = useLocalState(
    state => state.outbox.filter(isUserChange).length,
  );
  const changes =
    pendingCount > 0 ? formatCount(pendingCount, 'change') : 'No changes';
  return (
    <View style={styles.lines}>
      {problem && (
        <AppText
          variant="caption"
          weight="medium"
          color="warningText"
          align="center"
        >
          {problem}
        </AppText>
      )}
      <AppText variant="caption" color="captionText" align="center">
        {changes} waiting to sync · Firmday {appVersion}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 4 },
});
