import { createSecureStorage } from '../../src/native/createSecureStorage';

// Behaves as the library does on iOS.
jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
    async removeItem(key) {
      if (!items.delete(key)) {
        throw new Error('errSecItemNotFound');
      }
    },
  };
});

const storage = createSecureStorage();

test('reads back a stored value', async () => {
  await storage.setItem('stored', 'secret');
  expect(await storage.getItem('stored')).toBe('secret');
});

test('resolves null for an absent key', async () => {
  expect(await storage.getItem('absent')).toBeNull();
});

test('removes a stored value', async () => {
  await storage.setItem('removed', 'secret');
  await storage.removeItem('removed');
  expect(await storage.getItem('removed')).toBeNull();
});

test('resolves the removal of an absent key', async () => {
  await expect(storage.removeItem('absent')).resolves.toBeUndefined();
});
