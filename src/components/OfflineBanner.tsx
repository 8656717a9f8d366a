import { Banner } from './Banner';

/** `action` completes "Offline: … needs a connection." */
export function OfflineBanner({ action }: { action: string }) {
  return (
    <Banner
      icon="cloud-off-outline"
      message={`Offline: ${action} needs a connection.`}
    />
  );
}
