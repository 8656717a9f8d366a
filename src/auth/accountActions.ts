import { hasErrorCode } from '../api/ApiError';
import { releasePushToken } from '../sync/deviceReports';
import type { Client } from './openClient';

/**
 * Syncs, then verifies the code. The sync also replaces an expired anonymous token, which the
 * server would ignore, leaving that user's decisions out of the account.
 */
export async function signInWithEmail(
  { session, syncClient }: Client,
  email: string,
  code: string,
): Promise<{ isNewAccount: boolean }> {
  const signal = session.getIdentitySignal();
  if (session.status.get() === 'active') {
    await syncClient.sync().catch(error => {
      if (signal.aborted || !hasErrorCode(error, 'sign_in_required')) {
        throw error;
      }
    });
  }
  return session.signInWithEmail(email, code);
}

/** Signs out, offline too. With a connection, the server first stops pushing to this device. */
export async function signOut(client: Client): Promise<void> {
  await releasePushToken(client);
  await client.session.signOut();
}

/** Deletes the user on the server, then everything on the device. */
export async function deleteAccount({ api, session }: Client): Promise<void> {
  try {
    await api.deleteAccount();
  } catch (error) {
    // An earlier attempt succeeded, and `authorizeRequests` has signed out.
    if (hasErrorCode(error, 'account_deleted')) {
      return;
    }
    throw error;
  }
  await session.signOut();
}
