import { cryptoSource } from '@/device/crypto';
import { keyStore, secrets } from '@/device/secrets';
import { storage } from '@/device/storage';
import type { Account } from '@/lib/account/account';
import { keptIn } from '@/lib/account/secretStore';
import { connect, SESSION_KEY, type Server } from '@/lib/supabase/client';
import { readServerSettings } from '@/lib/supabase/settings';
import type { VaultKey } from '@/lib/vault/keys';
import { Vault } from '@/lib/vault/vault';

// Where the settings, the device's adapters and lib are joined.

export const serverSettings = readServerSettings(
  process.env.EXPO_PUBLIC_SUPABASE_URL,
  process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY,
);

export const keptAccount = keptIn<Account>(secrets, 'account');
export const keptKey = keptIn<VaultKey>(keyStore, 'key');

let client: Server | null = null;

export function server(): Server {
  if (!serverSettings) throw new Error('The server settings are missing.');
  return (client ??= connect(serverSettings, secrets));
}

/** Forgets the Auth session without the network, which the SDK's own sign-out needs. */
export function dropSession(): Promise<void> {
  return secrets.removeItem(SESSION_KEY);
}

export function openVault(key: VaultKey): Promise<Vault> {
  return Vault.open({ key, storage, crypto: cryptoSource, now: () => Date.now() });
}
