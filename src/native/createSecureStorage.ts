import EncryptedStorage from 'react-native-encrypted-storage';
import type { SecureStorage } from '../services/SecureStorage';

async function getItem(key: string): Promise<string | null> {
  // iOS resolves undefined for an absent key.
  return (await EncryptedStorage.getItem(key)) ?? null;
}

export function createSecureStorage(): SecureStorage {
  return {
    getItem,
    setItem: (key, value) => EncryptedStorage.setItem(key, value),
    async removeItem(key) {
      // iOS rejects the removal of an absent key.
      if ((await getItem(key)) !== null) {
        await EncryptedStorage.removeItem(key);
      }
    },
  };
}
