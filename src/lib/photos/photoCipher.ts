import { openBox, sealBox, type Bytes, type CryptoSource } from '../vault/crypto';
import { associatedData } from '../vault/format';
import { vaultCipher, type VaultKey } from '../vault/keys';

/** The stored format that docs/security.md describes. */
export type PhotoCipher = {
  seal(id: string, jpeg: Bytes): Promise<Bytes>;
  /** Null for anything that the holder of this key did not store under this id. */
  open(id: string, box: Bytes): Promise<Bytes | null>;
};

export function createPhotoCipher(source: CryptoSource, key: VaultKey): PhotoCipher {
  const placeOf = (id: string): Bytes => associatedData('photo', key.keyId, key.userId, id);
  return {
    seal: async (id, jpeg) => sealBox(await vaultCipher(source, key), jpeg, placeOf(id)),
    open: async (id, box) => openBox(await vaultCipher(source, key), box, placeOf(id)),
  };
}
