import { UserError } from '../userError';

export type Product = {
  id: string;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  /** Null for a one-time purchase. */
  period: 'month' | 'year' | null;
};

export type Entitlement = {
  plan: 'free' | 'unlimited';
  productId: string | null;
  expiresAt: number | null;
  lastVerified: number;
  /** Who granted it. */
  store: string;
};

export type Purchase =
  { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' | 'pending' | 'failed' };

/** An app store. Every call rejects with `StoreUnavailableError` when the store cannot be reached. */
export type Billing = {
  /** Whose grants this build honours, whichever of the account's phones received them. */
  trustedStores: readonly string[];
  getProduct(): Promise<Product>;
  buy(): Promise<Purchase>;
  /** Like `entitlement`, but may ask the user to sign in to the store. */
  restore(): Promise<Entitlement | null>;
  /** Null when this phone's store account never bought the plan. One that has lapsed comes back as `free`. */
  entitlement(): Promise<Entitlement | null>;
};

export class StoreUnavailableError extends UserError {
  constructor() {
    super('The store is not available right now. Nothing was charged.');
  }
}
