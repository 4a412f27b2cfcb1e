import {
  createCipher,
  fromBase64,
  openBox,
  sealBox,
  type Bytes,
  type Cipher,
  type CryptoSource,
} from '../vault/crypto';
import { associatedData } from '../vault/format';
import type { VaultKey } from '../vault/keys';

/** The stored format that docs/photos.md describes. */
export type PhotoCipher = {
  seal(id: string, jpeg: Bytes): Promise<Bytes>;
  /** Null for anything that the holder of this key did not store under this id. */
  open(id: string, box: Bytes): Promise<Bytes | null>;
};

export function createPhotoCipher(source: CryptoSource, key: VaultKey): PhotoCipher {
  const cipher = (): Promise<Cipher> => createCipher(source, fromBase64(key.secret));
  const placeOf = (id: string): Bytes => associatedData('photo', key.keyId, key.userId, id);
  return {
    seal: async (id, jpeg) => sealBox(await cipher(), jpeg, placeOf(id)),
    open: async (id, box) => openBox(await cipher(), box, placeOf(id)),
  };
}
