import { Mutex } from 'async-mutex';
import { ApiError, hasErrorCode } from '../api/ApiError';
import type { PublicApiClient } from '../api/publicApiClient';
import type { Device } from '../services/Device';
import type { SecureStorage } from '../services/SecureStorage';
import type { LocalDatabase } from '../storage/localDatabase';
import { buildUserKey, getValue } from '../storage/valueKeys';
import type { SessionToken } from '../types/records';
import { createObservable } from '../utils/observable';
import {
  type Credentials,
  EMPTY_CREDENTIALS,
  createCredentialsWriter,
  createInstallSecret,
  loadCredentials,
} from './credentials';

const TOKEN_RENEWAL_AGE_MS = 30 * 24 * 60 * 60 * 1000;

// The iOS Keychain outlives an uninstall, so credentials count only beside this marker.
const HAS_STARTED_KEY = buildUserKey<boolean>('hasStarted');

/** `signInRequired`: the server no longer accepts this device. Its data is kept and usable. */
export type SessionStatus = 'signedOut' | 'active' | 'signInRequired';

export type Session = Awaited<ReturnType<typeof openSession>>;

type Dependencies = {
  publicApi: PublicApiClient;
  database: LocalDatabase;
  secureStorage: SecureStorage;
  device: Device;
};

function toCredentials({ token, userId }: SessionToken): Credentials {
  return { installSecret: null, userId, token, tokenIssuedAt: Date.now() };
}

/** Owns the device's identity: Start, tokens, e-mail sign-in and the local wipe. */
export async function openSession({
  publicApi,
  database,
  secureStorage,
  device,
}: Dependencies) {
  const hasStarted = () =>
    getValue(database.get().values, HAS_STARTED_KEY) === true;
  let credentials = hasStarted()
    ? await loadCredentials(secureStorage)
    : EMPTY_CREDENTIALS;
  let identity = new AbortController();
  const writeCredentials = createCredentialsWriter(secureStorage);
  const status = createObservable(computeStatus());
  // Held while a token is requested from the server.
  const tokenMutex = new Mutex();
  // Held while the device changes its user. It never waits for the network.
  const identityMutex = new Mutex();

  function computeStatus(): SessionStatus {
    if (!hasStarted()) {
      return 'signedOut';
    }
    return credentials.token || credentials.installSecret
      ? 'active'
      : 'signInRequired';
  }

  /** The credentials apply at once, and until the next launch even if the write fails. */
  function setCredentials(nextCredentials: Credentials): Promise<void> {
    credentials = nextCredentials;
    status.set(computeStatus());
    return writeCredentials(credentials);
  }

  function storeToken(result: SessionToken): Promise<void> {
    const { installSecret } = credentials;
    return setCredentials({ ...toCredentials(result), installSecret });
  }

  /**
   * Removes the current user's data, then cancels their requests, so that no response is used.
   * If the removal fails, the current user stays signed in.
   */
  async function replaceIdentity(
    removeData: () => Promise<void>,
    nextCredentials: Credentials,
  ): Promise<void> {
    await removeData();
    identity.abort();
    identity = new AbortController();
    await setCredentials(nextCredentials);
  }

  async function markStarted(): Promise<void> {
    await database.setValue(HAS_STARTED_KEY, true);
    status.set(computeStatus());
  }

  /** Gives an anonymous user without a token a new one. The caller holds `tokenMutex`. */
  async function ensureAnonymousToken(): Promise<void> {
    const { token, installSecret, userId } = credentials;
    if (token || !installSecret) {
      return;
    }
    const { signal } = identity;
    const signIn = (timeZone: string) =>
      publicApi.signInAnonymously({ installSecret, timeZone }, signal);
    // A zone that the server does not know, such as "GMT+05:30", must not prevent a sign-in.
    const result = await signIn(device.getTimeZone()).catch(error =>
      hasErrorCode(error, 'invalid_request')
        ? signIn('UTC')
        : Promise.reject(error),
    );
    throwIfAborted(signal);
    await (userId === null || userId === result.userId
      ? storeToken(result)
      : setCredentials({ ...credentials, installSecret: null }));
  }

  async function storeEmailSignIn(result: SessionToken): Promise<void> {
    if (result.userId === credentials.userId) {
      await setCredentials(toCredentials(result));
    } else {
      await replaceIdentity(
        hasStarted() ? database.dropRecords : database.clear,
        toCredentials(result),
      );
    }
    await markStarted();
  }

  return {
    status,

    isAnonymous: () => credentials.installSecret !== null,

    /** Aborts when the device signs out or changes its user. */
    getIdentitySignal: () => identity.signal,

    /** Resolves the token, creating the anonymous user at the first connection. */
    getToken: (): Promise<string> =>
      tokenMutex.runExclusive(async () => {
        await ensureAnonymousToken();
        if (!credentials.token) {
          throw new ApiError(
            `no token in session status ${status.get()}`,
            'sign_in_required',
            401,
          );
        }
        return credentials.token;
      }),

    /** Begins a new anonymous identity. It needs no connection. */
    start: (): Promise<void> =>
      identityMutex.runExclusive(async () => {
        await replaceIdentity(database.clear, {
          ...EMPTY_CREDENTIALS,
          installSecret: createInstallSecret(),
        });
        await markStarted();
      }),

    /** Removes the user's data and credentials from the device. */
    signOut: (): Promise<void> =>
      identityMutex.runExclusive(() =>
        replaceIdentity(database.clear, EMPTY_CREDENTIALS),
      ),

    /** Forgets a token that the server refused. Only an anonymous user gets a new one unasked. */
    async discardToken(token: string): Promise<void> {
      if (token === credentials.token) {
        // A link whose response was lost leaves the install secret in place.
        const isLinked = Boolean(database.get().records.user?.email);
        await setCredentials({
          ...credentials,
          token: null,
          ...(isLinked && { installSecret: null }),
        });
      }
    },

    async renewTokenIfOld(): Promise<void> {
      const { token, tokenIssuedAt } = credentials;
      if (token && Date.now() - tokenIssuedAt > TOKEN_RENEWAL_AGE_MS) {
        const result = await publicApi.refreshToken(token);
        if (token === credentials.token) {
          await storeToken(result);
        }
      }
    },

    /** Links the address, or signs in to its account and merges the anonymous user into it. */
    signInWithEmail(
      email: string,
      code: string,
    ): Promise<{ isNewAccount: boolean }> {
      const { signal } = identity;
      // While the server merges, the anonymous token stops working; no request may renew it.
      return tokenMutex.runExclusive(async () => {
        await ensureAnonymousToken();
        const result = await publicApi.verifyEmailCode(
          email,
          code,
          credentials.token,
          signal,
        );
        await identityMutex.runExclusive(() => {
          throwIfAborted(signal);
          return storeEmailSignIn(result);
        });
        return { isNewAccount: result.isNewAccount };
      });
    },
  };
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ApiError('the identity changed during the request', 'cancelled');
  }
}
