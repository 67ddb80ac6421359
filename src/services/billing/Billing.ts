import type { Entitlement } from '../../domain/premium/Entitlement';

export interface StoreProduct {
  productId: string;
  /** The price as the store formats it. */
  displayPrice: string;
  amount: number;
  currency: string;
}

export type PurchaseOutcome =
  | { type: 'purchased'; productId: string }
  | { type: 'cancelled' }
  | { type: 'pending' }
  | { type: 'error' };

export type RestoreOutcome = PurchaseOutcome | { type: 'nothingToRestore' };

export type StoreEntitlement = Pick<Entitlement, 'premium' | 'productId'>;

export interface Billing {
  /** If true, `buy` returns `pending` for every product while the store lists one as pending. */
  canListPendingPurchases: boolean;
  /** Rejects when the store is unreachable or does not know `productId`. */
  getProduct(productId: string): Promise<StoreProduct>;
  buy(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Rejects when the store is unreachable, so `premium: false` is a definite answer. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports a purchase that completes, or is revoked, later. Returns the unsubscribe function. */
  subscribeToEntitlement(
    listener: (entitlement: StoreEntitlement) => void,
  ): () => void;
}
