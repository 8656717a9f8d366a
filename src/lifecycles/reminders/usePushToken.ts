import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Returns the device's APNs token, or null while there is none or `isEnabled` is false. */
export function usePushToken(isEnabled: boolean): string | null {
  const { push } = useServices();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const unsubscribe = push.onToken(setToken);
    push.getToken().then(
      result => result && setToken(result),
      // Without a token, the reminders are scheduled locally.
      () => {},
    );
    return unsubscribe;
  }, [isEnabled, push]);

  return isEnabled ? token : null;
}
