import { StoreUnavailableError, type Billing } from '@/lib/billing/billing';

const unavailable = (): Promise<never> => Promise.reject(new StoreUnavailableError());

/** Release builds have no store connection, so this sells and grants nothing. docs/phones.md says how to add one. */
export const billing: Billing = {
  trustedStores: ['app-store', 'play-store'],
  getProduct: unavailable,
  buy: unavailable,
  restore: unavailable,
  entitlement: unavailable,
};
