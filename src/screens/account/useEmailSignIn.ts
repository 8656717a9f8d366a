import { useMutation } from '@tanstack/react-query';
import { signInWithEmail } from '../../auth/accountActions';
import { showToast } from '../../components/toastStore';
import { useClient } from '../../context/ClientContext';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useRequestSync } from '../../hooks/useRequestSync';
import { EMAIL_WITHOUT_RECORD_KEY } from './signInValues';

/** Returns the mutation that verifies a code for `email`, and tells the user what it did. */
export function useEmailSignIn(email: string) {
  const client = useClient();
  const requestSync = useRequestSync();
  const [, setEmailWithoutRecord] = useLocalValue(EMAIL_WITHOUT_RECORD_KEY);

  async function signIn(code: string): Promise<void> {
    const identitySignal = client.session.getIdentitySignal();
    const { isNewAccount } = await signInWithEmail(client, email, code);
    const hasUserChanged = identitySignal.aborted;
    if (isNewAccount && hasUserChanged) {
      setEmailWithoutRecord(email);
    } else {
      showToast({
        message: isNewAccount
          ? 'E-mail sign-in added. Your record is safe.'
          : `Signed in as ${email}.`,
      });
    }
  }

  // After a failure too: the server may have acted, and only its response was lost.
  return useMutation({ mutationFn: signIn, onSettled: requestSync });
}
