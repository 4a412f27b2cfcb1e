import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk } from '@/lib/tasks';
import type { KeyValueStorage } from '@/lib/vault/storage';

// multiGet compares every key with every other, also across calls made together, so a wallet is read in pieces.
const KEYS_PER_READ = 250;

export const storage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries: [string, string][] = [];
    for (const piece of chunk(keys, KEYS_PER_READ)) {
      for (const [key, value] of await AsyncStorage.multiGet(piece)) entries.push([key, value ?? '']);
    }
    return entries;
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  async clear() {
    // AsyncStorage.clear() rejects on iOS when its folder is already gone.
    const keys = await AsyncStorage.getAllKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
