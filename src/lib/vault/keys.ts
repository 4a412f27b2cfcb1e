import {
  createCipher,
  fromBase64,
  KEY_BYTES,
  openBox,
  randomBytes,
  randomId,
  sealBox,
  toBase64,
  toUtf8,
  type Bytes,
  type Cipher,
  type CryptoSource,
} from './crypto';
import { associatedData } from './format';
import { passphraseCipher, SALT_BYTES } from './passphraseCipher';

/** The random key that encrypts an account's records and photos. `secret` is base64. */
export type VaultKey = { userId: string; keyId: string; secret: string };

/** What the server keeps so that the passphrase opens the vault on any phone. All base64 but the ids. */
export type KeyProfile = {
  userId: string;
  keyId: string;
  keySalt: string;
  keyCheck: string;
  wrappedKey: string;
  /** Shows that whoever wrote the three values above had the vault key. */
  keyProof: string;
};

export type Unwrapped = VaultKey | 'wrong-passphrase' | 'damaged';

const CHECK_VALUE = 'Spendby key check';

export function createVaultKey(source: CryptoSource, userId: string): VaultKey {
  return { userId, keyId: randomId(source), secret: toBase64(randomBytes(source, KEY_BYTES)) };
}

export function vaultCipher(source: CryptoSource, key: VaultKey): Promise<Cipher> {
  return createCipher(source, fromBase64(key.secret));
}

function provenPartOf({ keyId, userId, keySalt, keyCheck, wrappedKey }: Omit<KeyProfile, 'keyProof'>): Bytes {
  return associatedData('key-proof', keyId, userId, keySalt, keyCheck, wrappedKey);
}

/** Protects the vault key with a passphrase, under a new salt. Changing the passphrase is doing this again. */
export async function wrapVaultKey(
  source: CryptoSource,
  key: VaultKey,
  passphrase: string,
): Promise<KeyProfile> {
  const { userId, keyId } = key;
  const salt = randomBytes(source, SALT_BYTES);
  const cipher = await passphraseCipher(source, passphrase, salt);
  const seal = async (purpose: string, plaintext: Bytes): Promise<string> =>
    toBase64(await sealBox(cipher, plaintext, associatedData(purpose, keyId, userId)));
  const wrapping = {
    userId,
    keyId,
    keySalt: toBase64(salt),
    keyCheck: await seal('key-check', toUtf8(CHECK_VALUE)),
    wrappedKey: await seal('vault-key', fromBase64(key.secret)),
  };
  const proof = await sealBox(await vaultCipher(source, key), toUtf8(CHECK_VALUE), provenPartOf(wrapping));
  return { ...wrapping, keyProof: toBase64(proof) };
}

/** Whether a holder of this key wrote the profile, exactly so. Needs no passphrase. */
export async function isMadeWith(source: CryptoSource, profile: KeyProfile, key: VaultKey): Promise<boolean> {
  const cipher = await vaultCipher(source, key);
  return (await openBox(cipher, fromBase64(profile.keyProof), provenPartOf(profile))) !== null;
}

/** The check tells a mistyped passphrase from a profile that was damaged on the server. */
export async function unwrapVaultKey(
  source: CryptoSource,
  profile: KeyProfile,
  passphrase: string,
): Promise<Unwrapped> {
  const { userId, keyId } = profile;
  const cipher = await passphraseCipher(source, passphrase, fromBase64(profile.keySalt));
  const open = (purpose: string, box: string): Promise<Bytes | null> =>
    openBox(cipher, fromBase64(box), associatedData(purpose, keyId, userId));
  const secret = await open('vault-key', profile.wrappedKey);
  if (secret) return { userId, keyId, secret: toBase64(secret) };
  return (await open('key-check', profile.keyCheck)) ? 'damaged' : 'wrong-passphrase';
}
