import { valuesOf } from '../vault/record';
import type { Vault } from '../vault/vault';
import type { Billing, Entitlement } from './billing';

export const FREE_CARD_LIMIT = 10;
export const NEARLY_FULL = 8;

/** The same on every phone, so that a purchase on one reaches the others. */
export const ENTITLEMENT_ID = '00000000-0000-4000-8000-000000000002';

export type Plan = 'free' | 'unlimited' | 'lapsed';

export function readEntitlement(
  vault: Vault,
  { trustedStores }: Pick<Billing, 'trustedStores'>,
): Entitlement | null {
  const record = vault.get(ENTITLEMENT_ID);
  const entitlement = record && (valuesOf(record).entitlement as Entitlement);
  return entitlement && trustedStores.includes(entitlement.store) ? entitlement : null;
}

export function saveEntitlement(vault: Vault, entitlement: Entitlement): Promise<void> {
  return vault.write(() => [{ id: ENTITLEMENT_ID, kind: 'entitlement', set: { entitlement } }]);
}

/** Judged at the time of the last verification, not by the clock: only the store can end a plan. */
export function planOf(entitlement: Entitlement | null): Plan {
  if (!entitlement) return 'free';
  const { plan, expiresAt, lastVerified } = entitlement;
  return plan === 'unlimited' && (expiresAt === null || expiresAt > lastVerified) ? 'unlimited' : 'lapsed';
}

/** Whether the store's answer is news. A purchase of this phone's that ran out must not end a partner's longer one. */
export function supersedes(fromStore: Entitlement, held: Entitlement | null): boolean {
  if (!held) return true;
  const [storeEnd, heldEnd] = [fromStore.expiresAt ?? Infinity, held.expiresAt ?? Infinity];
  if (planOf(fromStore) === planOf(held)) return storeEnd > heldEnd;
  return planOf(fromStore) === 'unlimited' || storeEnd >= heldEnd;
}

/** How many more cards the plan allows. Archived cards count; deleted ones do not. */
export function placesLeft(plan: Plan, cardCount: number): number {
  return plan === 'unlimited' ? Infinity : Math.max(0, FREE_CARD_LIMIT - cardCount);
}
