import { storage } from '@/device/storage';
import {
  StoreUnavailableError,
  type Billing,
  type Entitlement,
  type Product,
  type Purchase,
} from '@/lib/billing/billing';

declare global {
  /** Set from a test or the console to choose how the sandbox store behaves. */
  var spendbySandbox: Purchase['outcome'] | 'unavailable' | 'lapsed' | undefined;
}

const PRODUCT: Product = { id: 'sandbox.unlimited.yearly', price: '$9.99', period: 'year' };
const RECEIPT_KEY = 'sandbox.boughtAt';
const YEAR_MS = 365 * 86_400_000;

function reachStore(): void {
  if (globalThis.spendbySandbox === 'unavailable') throw new StoreUnavailableError();
}

function entitlementFor(boughtAt: number): Entitlement {
  const plan = globalThis.spendbySandbox === 'lapsed' ? 'free' : 'unlimited';
  return {
    plan,
    productId: PRODUCT.id,
    expiresAt: boughtAt + YEAR_MS,
    lastVerified: Date.now(),
    store: 'sandbox',
  };
}

async function entitlement(): Promise<Entitlement | null> {
  reachStore();
  const boughtAt = await storage.get(RECEIPT_KEY);
  return boughtAt === null ? null : entitlementFor(Number(boughtAt));
}

/** A store that charges nothing. metro.config.js puts it in development and test builds. */
export const billing: Billing = {
  trustedStores: ['sandbox'],
  async getProduct() {
    reachStore();
    return PRODUCT;
  },
  async buy() {
    reachStore();
    const outcome = globalThis.spendbySandbox;
    if (outcome === 'cancelled' || outcome === 'failed') return { outcome };
    const boughtAt = Date.now();
    await storage.setMany([[RECEIPT_KEY, String(boughtAt)]]);
    // A pending purchase has been approved by the time the app next asks.
    return outcome === 'pending'
      ? { outcome }
      : { outcome: 'purchased', entitlement: entitlementFor(boughtAt) };
  },
  restore: entitlement,
  entitlement,
};
