import { Mutex } from 'async-mutex';
import { ApiError } from '../api/ApiError';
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
  createInstallSecret,
  loadCredentials,
  removeCredentials,
  saveCredentials,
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
  const tokenMutex = new Mutex();
  const status = createObservable(computeStatus());

  function computeStatus(): SessionStatus {
    if (!hasStarted()) {
      return 'signedOut';
    }
    return credentials.token || credentials.installSecret
      ? 'active'
      : 'signInRequired';
  }

  async function storeCredentials(
    changes: Partial<Credentials>,
  ): Promise<void> {
    credentials = { ...credentials, ...changes };
    await saveCredentials(secureStorage, credentials);
    status.set(computeStatus());
  }

  function storeToken(
    { token, userId }: SessionToken,
    changes?: Partial<Credentials>,
  ) {
    return storeCredentials({
      token,
      userId,
      tokenIssuedAt: Date.now(),
      ...changes,
    });
  }

  /** Cancels the requests of the current identity, so that none of their responses is used. */
  function endIdentity(): void {
    identity.abort();
    identity = new AbortController();
    credentials = EMPTY_CREDENTIALS;
  }

  async function markStarted(): Promise<void> {
    await database.setValue(HAS_STARTED_KEY, true);
    status.set(computeStatus());
  }

  async function signOut(): Promise<void> {
    endIdentity();
    await database.clear();
    status.set(computeStatus());
    await removeCredentials(secureStorage);
  }

  async function signInAnonymously(installSecret: string): Promise<void> {
    const { signal } = identity;
    const timeZone = device.getTimeZone();
    const result = await publicApi.signInAnonymously({
      installSecret,
      timeZone,
    });
    if (signal.aborted) {
      return;
    }
    const isSameUser =
      credentials.userId === null || credentials.userId === result.userId;
    await (isSameUser
      ? storeToken(result)
      : storeCredentials({ installSecret: null }));
  }

  /** Resolves the token, creating the anonymous user at the first connection. */
  function getToken(): Promise<string> {
    return tokenMutex.runExclusive(async () => {
      if (!credentials.token && credentials.installSecret) {
        await signInAnonymously(credentials.installSecret);
      }
      if (!credentials.token) {
        throw new ApiError(
          `no token in session status ${status.get()}`,
          'sign_in_required',
          401,
        );
      }
      return credentials.token;
    });
  }

  return {
    status,
    getToken,
    signOut,

    isAnonymous: () => credentials.installSecret !== null,

    /** Aborts when the device signs out or changes its user. */
    getIdentitySignal: () => identity.signal,

    /** Begins a new anonymous identity. It needs no connection. */
    async start(): Promise<void> {
      endIdentity();
      await database.clear();
      await storeCredentials({ installSecret: createInstallSecret() });
      await markStarted();
    },

    /** Forgets a token that the server refused. Only an anonymous user gets a new one unasked. */
    async discardToken(token: string): Promise<void> {
      if (token === credentials.token) {
        const isLinked = Boolean(database.get().records.user?.email);
        await storeCredentials({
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
    async signInWithEmail(
      email: string,
      code: string,
    ): Promise<{ isNewAccount: boolean }> {
      const anonymousToken = credentials.installSecret
        ? await getToken()
        : null;
      // While the server merges, the anonymous token stops working; no request may renew it.
      return tokenMutex.runExclusive(async () => {
        const result = await publicApi.verifyEmailCode(
          email,
          code,
          anonymousToken,
        );
        if (result.userId !== credentials.userId) {
          endIdentity();
          await (hasStarted() ? database.dropRecords() : database.clear());
        }
        await storeToken(result, { installSecret: null });
        await markStarted();
        return { isNewAccount: result.isNewAccount };
      });
    },
  };
}
