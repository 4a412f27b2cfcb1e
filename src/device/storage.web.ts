import { clear, createStore, delMany, entries, get, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '@/lib/vault/storage';

// AsyncStorage would use localStorage, whose 5 MB cannot hold a large wallet.
const table = createStore('spendby', 'values');

export const storage: KeyValueStorage = {
  get: async (key) => (await get<string>(key, table)) ?? null,
  entries: async (prefix) => (await entries<string, string>(table)).filter(([key]) => key.startsWith(prefix)),
  setMany: (pairs) => setMany(pairs, table),
  removeMany: (keys) => delMany(keys, table),
  clear: () => clear(table),
};
