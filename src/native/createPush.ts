import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import type { Push } from '../services/Push';
import NativeApns, { type Spec } from './specs/NativeApns';
import { toPermissionStatus } from './toPermissionStatus';

const TOKEN_TIMEOUT_MS = 5000;

/** APNs does not answer an offline device. After the timeout, `onToken` delivers the token. */
function requestToken(apns: Spec): Promise<string | null> {
  return new Promise(resolve => {
    const subscription = apns.onToken(resolveToken);
    const timer = setTimeout(() => resolveToken(null), TOKEN_TIMEOUT_MS);

    function resolveToken(token: string | null): void {
      subscription.remove();
      clearTimeout(timer);
      resolve(token);
    }

    apns.requestToken();
  });
}

export function createPush(): Push {
  return {
    async getPermission() {
      const { status } = await checkNotifications();
      return toPermissionStatus(status);
    },
    async requestPermission() {
      const { status } = await requestNotifications(['alert', 'sound']);
      return toPermissionStatus(status);
    },
    getToken: async () => (NativeApns ? requestToken(NativeApns) : null),
    onToken(listener) {
      const subscription = NativeApns?.onToken(listener);
      return () => subscription?.remove();
    },
  };
}
