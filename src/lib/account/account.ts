import type { Identity } from '../supabase/auth';
import type { CryptoSource } from '../vault/crypto';
import { createVaultKey, unwrapVaultKey, wrapVaultKey, type KeyProfile } from '../vault/keys';

/** Who is signed in on this device. Kept locally, so that opening the wallet never waits for Auth. */
export type Account = Identity & {
  /** Null until the account's vault has been found or created. */
  profile: KeyProfile | null;
  /** Opens with the password last typed on this device, and protects nothing. It keeps that password from becoming the passphrase. */
  passwordCheck: KeyProfile | null;
};

export function passwordCheckFor(
  source: CryptoSource,
  userId: string,
  password: string,
): Promise<KeyProfile> {
  return wrapVaultKey(source, createVaultKey(source, userId), password);
}

export async function opensWith(
  source: CryptoSource,
  profile: KeyProfile | null | undefined,
  secret: string,
): Promise<boolean> {
  return !!profile && (await unwrapVaultKey(source, profile, secret)) !== 'wrong-passphrase';
}
