import { sendCode, setPassword, verifyCode } from '@/lib/supabase/auth';
import { connect, type Server } from '@/lib/supabase/client';
import { createProfile } from '@/lib/supabase/profiles';
import { remoteRecords } from '@/lib/supabase/records';
import type { Remote } from '@/lib/sync/remote';
import { syncOnce, type RoundOptions, type RoundResult } from '@/lib/sync/syncRound';
import { createVaultKey, wrapVaultKey, type VaultKey } from '@/lib/vault/keys';
import type { VaultOptions } from '@/lib/vault/vault';
import type { NewCard, Wallet } from '@/lib/wallet/wallet';
import type { LocalServer } from '../supabase/localServer';
import { codeSentBy } from '../supabase/mail';
import { localWallet } from './localWallet';

export type Login = { email: string; password: string; passphrase: string };

export type HeadlessPhone = {
  wallet: Wallet;
  remote: Remote;
  sync(options?: RoundOptions): Promise<RoundResult>;
};

export type TestAccount = Login & {
  /** A client signed in as this account. */
  server: Server;
  key: VaultKey;
  /** Another phone on the account, in this process. It has not synced yet. */
  phone(options?: Partial<VaultOptions>): Promise<HeadlessPhone>;
};

export function newLogin(): Login {
  return {
    email: `${crypto.randomUUID().slice(0, 13)}@example.com`,
    password: 'tin-lantern-48',
    passphrase: 'otter violin maple crater',
  };
}

/** Signs up on a local server as the app does, creates the vault and uploads the cards. */
export async function createAccount(
  local: LocalServer,
  cards: NewCard[] = [],
  login = newLogin(),
): Promise<TestAccount> {
  const server = connect(local);
  const code = await codeSentBy(local, login.email, () => sendCode(server, login.email));
  const { userId } = await verifyCode(server, login.email, code);
  await setPassword(server, login.password);
  const key = createVaultKey(crypto, userId);
  await createProfile(server, await wrapVaultKey(crypto, key, login.passphrase));

  const phone: TestAccount['phone'] = async (options) => {
    const wallet = await localWallet({ key, ...options });
    const remote = remoteRecords(server, key);
    return { wallet, remote, sync: (round) => syncOnce(wallet.vault, remote, round) };
  };
  if (cards.length > 0) {
    const first = await phone();
    await first.wallet.addCards(cards);
    await first.sync();
  }
  return { ...login, server, key, phone };
}
