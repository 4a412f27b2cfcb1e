import { create } from 'zustand';
import { billing } from '@/device/billing';
import type { Entitlement, Product, Purchase } from '@/lib/billing/billing';
import {
  ENTITLEMENT_ID,
  placesLeft,
  planOf,
  readEntitlement,
  saveEntitlement,
  supersedes,
  type Plan,
} from '@/lib/billing/plan';
import { together } from '@/lib/together';
import { onPresenceChange } from './presenceStore';
import { useWalletStore, wallet, whileWalletOpen } from './walletStore';

export const usePlanStore = create<{ plan: Plan }>(() => ({ plan: 'free' }));

/** How many more cards may be added right now. */
export function freePlaces(): number {
  return placesLeft(usePlanStore.getState().plan, useWalletStore.getState().cards.length);
}

async function accept(fromStore: Entitlement | null): Promise<void> {
  const { vault } = wallet();
  if (fromStore && supersedes(fromStore, readEntitlement(vault, billing)))
    await saveEntitlement(vault, fromStore);
}

function verify(): void {
  // When the store cannot be reached, the last verified entitlement stays in force.
  billing
    .entitlement()
    .then(accept)
    .catch(() => undefined);
}

export function watchPlan(): () => void {
  return whileWalletOpen(({ vault }) => {
    const read = (): void => usePlanStore.setState({ plan: planOf(readEntitlement(vault, billing)) });
    read();
    verify();
    return together(
      vault.subscribe((records) => records.some(({ id }) => id === ENTITLEMENT_ID) && read()),
      onPresenceChange('foreground', (foreground) => foreground && verify()),
    );
  });
}

export function loadProduct(): Promise<Product> {
  return billing.getProduct();
}

export async function buyUnlimited(): Promise<Purchase['outcome']> {
  const purchase = await billing.buy();
  if (purchase.outcome === 'purchased') await accept(purchase.entitlement);
  return purchase.outcome;
}

/** Returns what to tell the user. */
export async function restorePurchases(): Promise<string> {
  const found = await billing.restore();
  await accept(found);
  const answers: Record<Plan, string> = {
    free: 'The store found no purchase to restore.',
    lapsed: 'The store found a plan that has ended.',
    unlimited: 'Unlimited is restored.',
  };
  return answers[planOf(found)];
}
