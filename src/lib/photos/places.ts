import type { Bytes } from '../vault/crypto';

// The two places that hold photos. Both are only ever given ciphertext.

/** The device's copies. */
export type PhotoCache = {
  ids(): Promise<string[]>;
  read(id: string): Promise<Bytes | null>;
  write(id: string, box: Bytes): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
};

/** The account's folder on the server. Every call can be repeated. */
export type PhotoBucket = {
  upload(id: string, box: Bytes): Promise<void>;
  /** Null when the server says that it has no such photo. */
  download(id: string): Promise<Bytes | null>;
  remove(ids: string[]): Promise<void>;
};
