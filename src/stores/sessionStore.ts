import { create } from 'zustand';
import type { Account } from '@/lib/account/account';
import { ServerError } from '@/lib/serverError';
import { createQueue } from '@/lib/tasks';
import type { VaultKey } from '@/lib/vault/keys';
import { keptAccount, openVault } from './services';
import { startSync, syncNow } from './syncStore';
import { openWallet } from './walletStore';

export type Phase =
  | 'starting'
  | 'start-failed'
  /** Another app instance holds the storage lock. */
  | 'storage-in-use'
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

/** Work that has waited names the user for whom it began, and so ends if they have signed out meanwhile. */
export function currentAccount(userId?: string): Account {
  const { account } = useSessionStore.getState();
  if (!account || (userId && userId !== account.userId)) throw new ServerError('signed-out');
  return account;
}

const inTurn = createQueue();

export function changeAccount(userId: string, changes: Partial<Account>): Promise<void> {
  return inTurn(async () => {
    await keptAccount.save({ ...currentAccount(userId), ...changes });
    useSessionStore.setState({ account: { ...currentAccount(userId), ...changes } });
  });
}

/** Opens the wallet from what the device holds. The network comes afterwards. */
export async function enterVault(key: VaultKey, { isNew = false, locked = false } = {}): Promise<void> {
  const vault = await openVault(key);
  // Meanwhile the user may have signed out, or a second tap may have opened it.
  const { account, phase } = useSessionStore.getState();
  if (account?.userId !== key.userId || phase === 'open') return;
  startSync(vault, isNew);
  openWallet(vault);
  useSessionStore.setState({ phase: 'open', locked });
  void syncNow();
}
