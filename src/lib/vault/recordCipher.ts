import { fromBase64, fromUtf8, toBase64, type Bytes, type CryptoSource } from './crypto';
import { associatedData, FORMAT, paddedJson } from './format';
import { vaultCipher, type VaultKey } from './keys';
import type { RecordBody, VaultRecord } from './record';

/** A record as the server and the device's storage hold it. Its nonce is new with each write, and so names the write. */
export type SealedRow = {
  id: string;
  format: number;
  version: number;
  deleted: boolean;
  nonce: string;
  ciphertext: string;
};

export type RecordCipher = {
  seal(record: VaultRecord): Promise<SealedRow>;
  /** Null for any row that the holder of this key did not write, exactly so, under this id. */
  open(row: SealedRow): Promise<VaultRecord | null>;
};

export async function createRecordCipher(source: CryptoSource, key: VaultKey): Promise<RecordCipher> {
  const cipher = await vaultCipher(source, key);
  const placeOf = (id: string, version: number, deleted: boolean): Bytes =>
    associatedData('record', key.keyId, key.userId, id, version, deleted ? 1 : 0);

  return {
    async seal({ id, version, deleted, ...body }) {
      const { nonce, ciphertext } = await cipher.encrypt(paddedJson(body), placeOf(id, version, deleted));
      return {
        id,
        format: FORMAT,
        version,
        deleted,
        nonce: toBase64(nonce),
        ciphertext: toBase64(ciphertext),
      };
    },
    async open({ id, format, version, deleted, nonce, ciphertext }) {
      if (format !== FORMAT) return null;
      try {
        const plaintext = await cipher.decrypt(
          fromBase64(nonce),
          fromBase64(ciphertext),
          placeOf(id, version, deleted),
        );
        // The tag proves that this app wrote the body, so its shape needs no second check.
        return (
          plaintext && Object.assign(JSON.parse(fromUtf8(plaintext)) as RecordBody, { id, version, deleted })
        );
      } catch {
        return null;
      }
    },
  };
}
