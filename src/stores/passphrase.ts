import { cryptoSource } from '@/device/crypto';
import { isPassphraseChange, opensWith } from '@/lib/account/account';
import { endSessions } from '@/lib/supabase/auth';
import { createProfile, fetchProfile, replaceProfile } from '@/lib/supabase/profiles';
import { inTime } from '@/lib/supabase/request';
import { UserError } from '@/lib/userError';
import {
  createVaultKey,
  unwrapVaultKey,
  wrapVaultKey,
  type KeyProfile,
  type VaultKey,
} from '@/lib/vault/keys';
import { toast } from './toastStore';
import { keptKey, server } from './services';
import { currentAccount, enterVault, rememberAccount, useSessionStore } from './sessionStore';
import { findVault } from './signIn';

const SECOND_LOOK_MS = 4_000;

export class WrongPassphraseError extends UserError {
  constructor() {
    super('That is not your vault passphrase.');
  }
}

async function refusePasswordAsPassphrase(passphrase: string): Promise<void> {
  if (await opensWith(cryptoSource, currentAccount().passwordCheck, passphrase)) {
    throw new UserError(
      'That is your sign-in password, which the server has seen. Choose a different passphrase.',
    );
  }
}

function rememberProfile(profile: KeyProfile): Promise<void> {
  return rememberAccount({ ...currentAccount(), profile });
}

/** Learns of a passphrase changed on another phone, after which the old one opens nothing here either. */
export async function refreshProfile(): Promise<void> {
  const { userId, profile: held } = currentAccount();
  const fetched = await fetchProfile(server(), userId);
  if (held && fetched && held === currentAccount().profile && isPassphraseChange(held, fetched))
    await rememberProfile(fetched);
}

/** Rejects unless this is the vault's passphrase. Works offline. */
export async function checkPassphrase(passphrase: string): Promise<{ key: VaultKey; profile: KeyProfile }> {
  const { userId, profile: held } = currentAccount();
  if (!held) throw new WrongPassphraseError();
  const key = await unwrapVaultKey(cryptoSource, held, passphrase);
  if (typeof key === 'object') return { key, profile: held };

  // It may have been changed on another phone a moment ago.
  const fetched = await inTime(fetchProfile(server(), userId), SECOND_LOOK_MS).catch(() => null);
  if (fetched?.keyId === held.keyId && JSON.stringify(fetched) !== JSON.stringify(held)) {
    const newKey = await unwrapVaultKey(cryptoSource, fetched, passphrase);
    if (typeof newKey === 'object') {
      await rememberProfile(fetched);
      return { key: newKey, profile: fetched };
    }
  }
  if (key === 'wrong-passphrase') throw new WrongPassphraseError();
  throw new UserError(
    'The passphrase is right, but the key on the server is damaged. Export your cards from a phone that is still unlocked.',
  );
}

export async function createVault(passphrase: string): Promise<void> {
  await refusePasswordAsPassphrase(passphrase);
  const key = createVaultKey(cryptoSource, currentAccount().userId);
  const profile = await wrapVaultKey(cryptoSource, key, passphrase);
  if (!(await createProfile(server(), profile))) {
    // Another phone was quicker, or this one's first try went through and only its reply was lost.
    await findVault();
    return unlock(passphrase).catch(() => toast('This account already has a vault. Enter its passphrase.'));
  }
  await rememberProfile(profile);
  await keptKey.save(key);
  await enterVault(key, { isNew: true });
}

/** Opens a sealed vault, or lifts the app lock from an open one. */
export async function unlock(passphrase: string): Promise<void> {
  const { key } = await checkPassphrase(passphrase);
  if (useSessionStore.getState().phase === 'open') return useSessionStore.setState({ locked: false });
  await keptKey.save(key);
  await enterVault(key);
}

export async function changePassphrase(current: string, next: string): Promise<void> {
  if (next === current.trim()) throw new UserError('The new passphrase has to differ from the current one.');
  await refreshProfile();
  // An earlier try went through, and only its reply was lost.
  if (await opensWith(cryptoSource, currentAccount().profile, next)) return;
  const { key, profile } = await checkPassphrase(current);
  await refusePasswordAsPassphrase(next);
  const rewrapped = await wrapVaultKey(cryptoSource, key, next);
  if (!(await replaceProfile(server(), profile, rewrapped))) {
    throw new UserError(
      'The passphrase has just been changed on another phone, so nothing was changed here.',
    );
  }
  await rememberProfile(rewrapped);
}

export function signOutOtherPhones(): Promise<void> {
  return endSessions(server(), 'others');
}
