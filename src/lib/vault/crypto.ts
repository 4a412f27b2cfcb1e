import { fromByteArray, toByteArray } from 'base64-js';
import { v4 } from 'uuid';

export type Bytes = Uint8Array<ArrayBuffer>;

/** The part of Web Crypto that the vault needs. Phones, browsers and Node each bring their own. */
export type CryptoSource = {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt'>;
  getRandomValues(bytes: Bytes): Bytes;
};

/** AES-256-GCM under one key. A ciphertext ends with its 16-byte tag. */
export type Cipher = {
  encrypt(plaintext: Bytes, associated: Bytes): Promise<{ nonce: Bytes; ciphertext: Bytes }>;
  /** Null when the key is wrong or any of the three has been altered. */
  decrypt(nonce: Bytes, ciphertext: Bytes, associated: Bytes): Promise<Bytes | null>;
};

export const KEY_BYTES = 32;
const NONCE_BYTES = 12;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const toUtf8 = (text: string): Bytes => encoder.encode(text);
export const fromUtf8 = (bytes: Bytes): string => decoder.decode(bytes);
export const toBase64 = (bytes: Bytes): string => fromByteArray(bytes);
export const fromBase64 = (text: string): Bytes => toByteArray(text) as Bytes;

export function randomBytes(source: CryptoSource, length: number): Bytes {
  return source.getRandomValues(new Uint8Array(length));
}

export function randomId(source: CryptoSource): string {
  return v4({ random: randomBytes(source, 16) });
}

export async function pbkdf2(
  source: CryptoSource,
  secret: Bytes,
  salt: Bytes,
  iterations: number,
  length: number = KEY_BYTES,
): Promise<Bytes> {
  const material = await source.subtle.importKey('raw', secret, 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
  return new Uint8Array(await source.subtle.deriveBits(algorithm, material, length * 8));
}

export async function createCipher(source: CryptoSource, rawKey: Bytes): Promise<Cipher> {
  const key = await source.subtle.importKey('raw', rawKey, 'AES-GCM', false, ['encrypt', 'decrypt']);
  const gcm = (iv: Bytes, additionalData: Bytes): AesGcmParams => ({
    name: 'AES-GCM',
    iv,
    additionalData,
    tagLength: 128,
  });
  return {
    async encrypt(plaintext, associated) {
      const nonce = randomBytes(source, NONCE_BYTES);
      return {
        nonce,
        ciphertext: new Uint8Array(await source.subtle.encrypt(gcm(nonce, associated), key, plaintext)),
      };
    },
    async decrypt(nonce, ciphertext, associated) {
      try {
        return new Uint8Array(await source.subtle.decrypt(gcm(nonce, associated), key, ciphertext));
      } catch {
        // Each platform names a failed tag differently.
        return null;
      }
    },
  };
}

/** Encrypts into one piece: the nonce, then the ciphertext. */
export async function sealBox(cipher: Cipher, plaintext: Bytes, associated: Bytes): Promise<Bytes> {
  const { nonce, ciphertext } = await cipher.encrypt(plaintext, associated);
  const box = new Uint8Array(NONCE_BYTES + ciphertext.length);
  box.set(nonce);
  box.set(ciphertext, NONCE_BYTES);
  return box;
}

export function openBox(cipher: Cipher, box: Bytes, associated: Bytes): Promise<Bytes | null> {
  return cipher.decrypt(box.slice(0, NONCE_BYTES), box.slice(NONCE_BYTES), associated);
}
