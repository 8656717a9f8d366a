import { Mutex } from 'async-mutex';
import type { SecureStorage } from '../services/SecureStorage';

const STORAGE_KEY = 'credentials';

export type Credentials = {
  /** Identifies an anonymous user. Null once an e-mail address is linked. */
  installSecret: string | null;
  /** Null until the first connection. */
  userId: string | null;
  token: string | null;
  /** Epoch milliseconds. */
  tokenIssuedAt: number;
};

export const EMPTY_CREDENTIALS: Credentials = {
  installSecret: null,
  userId: null,
  token: null,
  tokenIssuedAt: 0,
};

// Hermes has no Web Crypto; the entry point installs react-native-get-random-values.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

/** Returns 32 random bytes in hexadecimal. */
export function createInstallSecret(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(32));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export async function loadCredentials(
  storage: SecureStorage,
): Promise<Credentials> {
  const json = await storage.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : EMPTY_CREDENTIALS;
}

/** Returns a function that stores credentials in call order. EMPTY_CREDENTIALS removes them. */
export function createCredentialsWriter(
  storage: SecureStorage,
): (credentials: Credentials) => Promise<void> {
  const mutex = new Mutex();
  return credentials =>
    mutex.runExclusive(() =>
      credentials === EMPTY_CREDENTIALS
        ? storage.removeItem(STORAGE_KEY)
        : storage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
    );
}
