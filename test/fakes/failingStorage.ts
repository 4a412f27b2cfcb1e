import { memoryStorage } from '../../dev/accounts/memoryStorage';

/**
 * Storage that writes one key at a time, as iOS does, in the order that `arrange` gives. When `writesLeft` runs
 * out the disk is full, and keys can only be removed; with `crashes`, the app has died and nothing more happens.
 */
export function failingStorage(arrange = <T>(items: T[]): T[] => items) {
  const spendWrite = (): void => {
    if (storage.writesLeft-- > 0) return;
    storage.crashed = storage.crashes;
    throw new Error('database or disk is full');
  };
  const storage = {
    ...memoryStorage(),
    writesLeft: Infinity,
    crashes: false,
    crashed: false,
    async setMany(entries: [string, string][]): Promise<void> {
      for (const [key, value] of arrange(entries)) {
        spendWrite();
        storage.values.set(key, value);
      }
    },
    async removeMany(keys: string[]): Promise<void> {
      for (const key of arrange(keys)) {
        if (storage.crashes) spendWrite();
        storage.values.delete(key);
      }
    },
  };
  return storage;
}
