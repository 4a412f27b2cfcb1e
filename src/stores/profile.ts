import { cryptoSource } from '@/device/crypto';
import { fetchProfile } from '@/lib/supabase/profiles';
import { inTime } from '@/lib/supabase/request';
import { isMadeWith, unwrapVaultKey, type KeyProfile, type Unwrapped, type VaultKey } from '@/lib/vault/keys';
import { server } from './services';
import { changeAccount, currentAccount } from './sessionStore';
import { useWalletStore } from './walletStore';

const SECOND_LOOK_MS = 4_000;

/** What the server has in place of the profile that this device held. A sealed vault has no key to judge it by yet. */
let offer: { held: KeyProfile; fetched: KeyProfile } | null = null;

const isSame = (a: KeyProfile | null, b: KeyProfile): boolean => JSON.stringify(a) === JSON.stringify(b);
const holds = (profile: KeyProfile): boolean => isSame(currentAccount(profile.userId).profile, profile);
const openKey = (): VaultKey | undefined => useWalletStore.getState().wallet?.vault.options.key;

/** Any other profile would shut the owner out of this device, and let whoever forged it past the app lock. */
async function takeOfferMadeWith(key: VaultKey): Promise<void> {
  if (!offer) return;
  const { held, fetched } = offer;
  if ((await isMadeWith(cryptoSource, fetched, key)) && currentAccount().profile === held)
    await changeAccount(key.userId, { profile: fetched });
}

/** Learns of a passphrase changed on another phone, after which the old one opens nothing here either. */
export async function refreshProfile(): Promise<void> {
  const { userId, profile: held } = currentAccount();
  const fetched = await fetchProfile(server(), userId);
  if (!held || fetched?.keyId !== held.keyId || isSame(held, fetched)) return;
  offer = { held, fetched };
  const key = openKey();
  if (key) await takeOfferMadeWith(key);
}

/** Tries a passphrase on the newest genuine profile, which the device then holds. A right one needs no connection. */
export async function openProfile(passphrase: string): Promise<Unwrapped> {
  const held = currentAccount().profile;
  if (!held) return 'wrong-passphrase';
  const key = await unwrapVaultKey(cryptoSource, held, passphrase);
  if (typeof key === 'object') {
    await takeOfferMadeWith(key);
    return holds(held) ? key : openProfile(passphrase);
  }

  // It may have been changed on another phone a moment ago.
  await inTime(refreshProfile(), SECOND_LOOK_MS).catch(() => undefined);
  if (offer?.held !== held) return key;
  const { fetched } = offer;
  const newKey = await unwrapVaultKey(cryptoSource, fetched, passphrase);
  if (typeof newKey === 'object') await takeOfferMadeWith(openKey() ?? newKey);
  return holds(fetched) ? newKey : key;
}
