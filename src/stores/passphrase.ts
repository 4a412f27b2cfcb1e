import { cryptoSource } from '@/device/crypto';
import { opensWith } from '@/lib/account/account';
import { endSessions } from '@/lib/supabase/auth';
import { createProfile, replaceProfile } from '@/lib/supabase/profiles';
import { UserError } from '@/lib/userError';
import { createVaultKey, wrapVaultKey, type VaultKey } from '@/lib/vault/keys';
import { openProfile, refreshProfile } from './profile';
import { keptKey, server } from './services';
import { changeAccount, currentAccount, enterVault, useSessionStore } from './sessionStore';
import { findVault } from './signIn';
import { toast } from './toastStore';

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

/** Rejects unless this is the vault's passphrase. Works offline. */
export async function checkPassphrase(passphrase: string): Promise<VaultKey> {
  const key = await openProfile(passphrase);
  if (typeof key === 'object') return key;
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
  await changeAccount(key.userId, { profile });
  await keptKey.save(key);
  await enterVault(key, { isNew: true });
}

/** Opens a sealed vault, or lifts the app lock from an open one. */
export async function unlock(passphrase: string): Promise<void> {
  const key = await checkPassphrase(passphrase);
  if (useSessionStore.getState().phase === 'open') return useSessionStore.setState({ locked: false });
  await keptKey.save(key);
  await enterVault(key);
}

export async function changePassphrase(current: string, next: string): Promise<void> {
  if (next === current.trim()) throw new UserError('The new passphrase has to differ from the current one.');
  await refreshProfile();
  // An earlier try went through, and only its reply was lost.
  if (await opensWith(cryptoSource, currentAccount().profile, next)) return;
  const key = await checkPassphrase(current);
  const { profile } = currentAccount();
  await refusePasswordAsPassphrase(next);
  const rewrapped = await wrapVaultKey(cryptoSource, key, next);
  if (!profile || !(await replaceProfile(server(), profile, rewrapped))) {
    throw new UserError(
      'The passphrase has just been changed on another phone, so nothing was changed here.',
    );
  }
  await changeAccount(key.userId, { profile: rewrapped });
}

export function signOutOtherPhones(): Promise<void> {
  return endSessions(server(), 'others');
}
