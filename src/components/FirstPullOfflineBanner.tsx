import { useIsFirstPullPending } from '../hooks/useIsFirstPullPending';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

/** Explains a skeleton that cannot finish loading while the device is offline. */
export function FirstPullOfflineBanner() {
  const isOnline = useIsOnline();
  const isFirstPullPending = useIsFirstPullPending();
  return isOnline || !isFirstPullPending ? null : (
    <Banner
      icon="cloud-off-outline"
      message="Offline: your record will load once you're connected."
    />
  );
}
