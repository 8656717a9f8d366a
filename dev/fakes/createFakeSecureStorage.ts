import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { SecureStorage } from '../../src/services/SecureStorage';

/** Keeps its items, unencrypted, in `storage`. */
export function createFakeSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  return {
    getItem: async key => (await storage.getMany([key]))[key] ?? null,
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: key => storage.removeMany([key]),
  };
}
