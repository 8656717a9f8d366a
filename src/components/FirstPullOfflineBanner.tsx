import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

/** Explains a skeleton that cannot finish loading while the device is offline. */
export function FirstPullOfflineBanner() {
  return useIsOnline() ? null : (
    <Banner
      icon="cloud-off-outline"
      message="Offline: your record will load once you're connected."
    />
  );
}
