import { create } from 'zustand';
import type { Account } from '@/lib/account/account';
import { ServerError } from '@/lib/serverError';
import type { VaultKey } from '@/lib/vault/keys';
import { keptAccount, openVault } from './services';
import { startSync, syncNow } from './syncStore';
import { openWallet } from './walletStore';

export type Phase =
  | 'starting'
  | 'start-failed'
  | 'signed-out'
  /** Signed in, but the server has not yet said whether the account has a vault. */
  | 'vault-unknown'
  | 'no-vault'
  /** There is a vault, and this device needs its passphrase. */
  | 'sealed'
  | 'open';

type Session = {
  phase: Phase;
  account: Account | null;
  /** App lock covers the open wallet. Sync and reminders go on behind it. */
  locked: boolean;
};

export const useSessionStore = create<Session>(() => ({ phase: 'starting', account: null, locked: false }));

/** Whether the user can see the wallet. */
export function isUnlocked({ phase, locked }: Session): boolean {
  return phase === 'open' && !locked;
}

export function currentAccount(): Account {
  const { account } = useSessionStore.getState();
  if (!account) throw new ServerError('signed-out');
  return account;
}

export async function rememberAccount(account: Account): Promise<void> {
  await keptAccount.save(account);
  useSessionStore.setState({ account });
}

/** Opens the wallet from what the device holds. The network comes afterwards. */
export async function enterVault(key: VaultKey, { isNew = false, locked = false } = {}): Promise<void> {
  const vault = await openVault(key);
  startSync(vault, isNew);
  openWallet(vault);
  useSessionStore.setState({ phase: 'open', locked });
  void syncNow();
}
