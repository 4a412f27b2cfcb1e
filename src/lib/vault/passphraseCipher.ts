import { UserError } from '../userError';
import { createCipher, fromBase64, fromUtf8, openBox, pbkdf2, sealBox, toUtf8 } from './crypto';
import type { Bytes, Cipher, CryptoSource } from './crypto';

/** Fixed by the format. Taking it from a server or a file would let either weaken the key. */
export const PBKDF2_ITERATIONS = 310_000;
export const SALT_BYTES = 16;

// Made with OpenSSL: "self-test" as salt, associated data and plaintext, under "café" at two iterations.
const KNOWN_TEXT = 'self-test';
const KNOWN_BOX = 'BwcHBwcHBwcHBwcH9EVNINnLnDeyGaDCmwSPB/SgnN/T2TBB1Q==';

async function derive(
  source: CryptoSource,
  passphrase: string,
  salt: Bytes,
  iterations: number,
): Promise<Cipher> {
  const secret = toUtf8(passphrase.trim().normalize('NFC'));
  return createCipher(source, await pbkdf2(source, secret, salt, iterations));
}

/** A device that computes any step differently would write a vault that no other can open. */
async function passesSelfTest(source: CryptoSource): Promise<boolean> {
  const known = toUtf8(KNOWN_TEXT);
  const cipher = await derive(source, 'cafe\u0301', known, 2);
  const opens = async (box: Bytes, associated: Bytes): Promise<boolean> => {
    const plaintext = await openBox(cipher, box, associated);
    return plaintext !== null && fromUtf8(plaintext) === KNOWN_TEXT;
  };
  const first = await sealBox(cipher, known, known);
  const second = await sealBox(cipher, known, known);
  return (
    (await opens(fromBase64(KNOWN_BOX), known)) &&
    (await opens(first, known)) &&
    !(await opens(first, toUtf8('other'))) &&
    first.join() !== second.join()
  );
}

export async function passphraseCipher(
  source: CryptoSource,
  passphrase: string,
  salt: Bytes,
): Promise<Cipher> {
  if (!(await passesSelfTest(source))) {
    throw new UserError('Encryption failed its self-test on this device, so nothing was opened or changed.');
  }
  return derive(source, passphrase, salt, PBKDF2_ITERATIONS);
}
