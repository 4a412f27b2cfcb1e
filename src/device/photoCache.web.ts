import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoCache } from '@/lib/photos/places';
import type { Bytes } from '@/lib/vault/crypto';

const table = createStore('spendby-photos', 'photos');

export const photoCache: PhotoCache = {
  ids: () => keys<string>(table),
  read: async (id) => (await get<Bytes>(id, table)) ?? null,
  write: (id, box) => set(id, box, table),
  remove: (id) => del(id, table),
  clear: () => clear(table),
};
