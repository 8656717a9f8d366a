import type { KeyValueStorage } from '../src/services/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getAllKeys: async () => [...items.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(entry => items.set(...entry)),
    removeMany: async keys => keys.forEach(key => items.delete(key)),
  };
}
