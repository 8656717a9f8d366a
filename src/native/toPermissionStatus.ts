import type { PermissionStatus as SystemPermissionStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../services/common';

const STATUSES: Record<SystemPermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Android reports `blocked` only from a request; a check reports it as `denied`. */
export function toPermissionStatus(
  status: SystemPermissionStatus,
): PermissionStatus {
  return STATUSES[status];
}
