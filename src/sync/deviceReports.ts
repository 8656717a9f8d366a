import type { ApiClient } from '../api/apiClient';
import type { LocalDatabase, LocalState } from '../storage/localDatabase';
import { type ValueKey, buildUserKey, getValue } from '../storage/valueKeys';
import { createMutation } from './createMutation';

/** The fields of the user that every device has its own value for. */
export type DeviceField = 'pushToken' | 'timeZone';

/** The value that this device last had for a field, and the user it was reported for. */
type DeviceReport = { userId: string; value: string };

export function getDeviceReportKey(field: DeviceField): ValueKey<DeviceReport> {
  return buildUserKey(`deviceReport/${field}`);
}

/** True when the server holds this device's token. It needs no answer from APNs, so works offline. */
export function canReceivePushes({ values, records }: LocalState): boolean {
  const report = getValue(values, getDeviceReportKey('pushToken'));
  return report !== undefined && report.value === records.user?.pushToken;
}

/** Stops the server's pushes to this device. Call it right before a sign-out. */
export async function releasePushToken({
  api,
  database,
}: {
  api: Pick<ApiClient, 'pushMutations'>;
  database: LocalDatabase;
}): Promise<void> {
  if (canReceivePushes(database.get())) {
    await api
      .pushMutations([createMutation({ type: 'updateUser', pushToken: null })])
      // A sign-out must work offline. The next user of this device takes the token over.
      .catch(() => {});
  }
}
