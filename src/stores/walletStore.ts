import { create } from 'zustand';
import { region } from '@/device/region';
import { UserError } from '@/lib/userError';
import type { Vault } from '@/lib/vault/vault';
import { readPreferences } from '@/lib/wallet/preferences';
import { Wallet, type WalletSnapshot } from '@/lib/wallet/wallet';

type WalletState = WalletSnapshot & {
  /** Null while no vault is open. The cards are then unknown, not none. */
  wallet: Wallet | null;
};

const CLOSED: WalletState = {
  wallet: null,
  cards: [],
  cardsById: new Map(),
  preferences: readPreferences(undefined, region.currency),
};

export const useWalletStore = create<WalletState>(() => CLOSED);

/** The open wallet, through which every change to a card is made. */
export function wallet(): Wallet {
  const open = useWalletStore.getState().wallet;
  if (!open) throw new UserError('The wallet is closed.');
  return open;
}

export function openWallet(vault: Vault): void {
  const opened = new Wallet(vault, region.currency, (snapshot) => useWalletStore.setState(snapshot));
  useWalletStore.setState({ wallet: opened, ...opened.snapshot });
}

export async function closeWallet(): Promise<void> {
  await useWalletStore.getState().wallet?.vault.close();
  useWalletStore.setState(CLOSED);
}

/** Runs `start` for each wallet that opens, and what it returns when that wallet closes. */
export function whileWalletOpen(start: (wallet: Wallet) => () => void): () => void {
  let stop: (() => void) | undefined;
  const follow = (open: Wallet | null): void => {
    stop?.();
    stop = open ? start(open) : undefined;
  };
  follow(useWalletStore.getState().wallet);
  const unsubscribe = useWalletStore.subscribe((state, before) => {
    if (state.wallet !== before.wallet) follow(state.wallet);
  });
  return () => {
    unsubscribe();
    follow(null);
  };
}
