import { useMutation } from '@tanstack/react-query';
import { useClient } from '../../context/ClientContext';
import { RESEND_INTERVAL_MS } from '../../domain/emailSignIn';
import { useLocalValue } from '../../hooks/useLocalValue';
import { CODE_REQUEST_KEY } from './signInValues';

/** Mails a code to `email`. The next one can be sent at `resendAt`, in epoch milliseconds. */
export function useCodeRequest(email: string) {
  const { publicApi } = useClient();
  const [latestRequest, setLatestRequest] = useLocalValue(CODE_REQUEST_KEY);
  const request = useMutation({
    mutationFn: async () => {
      await publicApi.requestEmailCode(email);
      setLatestRequest({ email, resendAt: Date.now() + RESEND_INTERVAL_MS });
    },
  });
  const resendAt = latestRequest?.email === email ? latestRequest.resendAt : 0;
  return { request, resendAt };
}
