import { cryptoSource } from '@/device/crypto';
import { keyStore, secrets } from '@/device/secrets';
import { storage } from '@/device/storage';
import type { Account } from '@/lib/account/account';
import { keptIn } from '@/lib/account/secretStore';
import { keepSessionFresh } from '@/lib/supabase/auth';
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
  if (client) return client;
  if (!serverSettings) throw new Error('The server settings are missing.');
  const connected: Server = connect(serverSettings, {
    getItem: secrets.getItem,
    // A refresh or sign-out that was still under way at `dropSession` must not touch the next user's session.
    setItem: async (key, value) => (client === connected ? secrets.setItem(key, value) : undefined),
    removeItem: async (key) => (client === connected ? secrets.removeItem(key) : undefined),
  });
  return (client = connected);
}

/** Forgets the Auth session without the network, which the SDK's own sign-out needs. */
export async function dropSession(): Promise<void> {
  if (client) keepSessionFresh(client, false);
  client = null;
  await secrets.removeItem(SESSION_KEY);
}

export function openVault(key: VaultKey): Promise<Vault> {
  return Vault.open({ key, storage, crypto: cryptoSource, now: () => Date.now() });
}
