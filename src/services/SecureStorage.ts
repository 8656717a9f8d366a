/** Encrypted storage for credentials. On iOS it outlives an uninstall. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Does nothing when `key` is absent. */
  removeItem(key: string): Promise<void>;
}
