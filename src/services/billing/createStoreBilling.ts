import { Platform } from 'react-native';
import type {
  Billing,
  PurchaseOutcome,
  RestoreOutcome,
  StoreEntitlement,
} from './Billing';
import type { Spec as BillingModule } from './NativeBilling';

const ERROR_OUTCOME: PurchaseOutcome = { type: 'error' };

/** Maps the results of `billingModule` to outcomes. Only `premiumProductIds` grant Premium. */
export function createStoreBilling(
  billingModule: BillingModule,
  premiumProductIds: string[],
): Billing {
  let purchaseInProgress: Promise<PurchaseOutcome> | undefined;

  /** Of several completed purchases, returns the first in `premiumProductIds`. */
  async function findPurchase(): Promise<PurchaseOutcome | undefined> {
    const purchases = await billingModule.getPurchases();
    const premiumPurchases = premiumProductIds.flatMap(productId =>
      purchases.filter(purchase => purchase.productId === productId),
    );
    const completedPurchase = premiumPurchases.find(
      purchase => !purchase.isPending,
    );
    if (completedPurchase) {
      return { type: 'purchased', productId: completedPurchase.productId };
    }
    return premiumPurchases.length > 0 ? { type: 'pending' } : undefined;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const purchase = await findPurchase();
    return purchase?.type === 'purchased'
      ? { premium: true, productId: purchase.productId }
      : { premium: false };
  }

  async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    // A store refuses only a second purchase of the same product. The other plan would charge twice.
    const existingPurchase = await findPurchase().catch(() => undefined);
    if (existingPurchase) {
      return existingPurchase;
    }
    const status = await billingModule.purchaseProduct(productId);
    switch (status) {
      case 'purchased':
        return { type: 'purchased', productId };
      case 'alreadyOwned':
        // Google Play also answers this while the earlier payment is pending.
        return (await findPurchase()) ?? ERROR_OUTCOME;
      case 'pending':
      case 'cancelled':
        return { type: status };
    }
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    const isSynced = await billingModule.syncPurchases();
    if (!isSynced) {
      return { type: 'cancelled' };
    }
    return (await findPurchase()) ?? { type: 'nothingToRestore' };
  }

  return {
    canListPendingPurchases: Platform.OS === 'android',
    getEntitlement,

    async getProduct(productId) {
      return { productId, ...(await billingModule.getProduct(productId)) };
    },

    buy(productId) {
      // A store shows one payment sheet at a time, so a repeated tap shares its outcome.
      purchaseInProgress ??= purchaseProduct(productId)
        .catch(() => ERROR_OUTCOME)
        .finally(() => {
          purchaseInProgress = undefined;
        });
      return purchaseInProgress;
    },

    restore: () => restorePurchases().catch(() => ERROR_OUTCOME),

    subscribeToEntitlement(listener) {
      const subscription = billingModule.onPurchasesChanged(() =>
        // A failed query is no definite answer, so the listener is not called.
        getEntitlement().then(listener, () => {}),
      );
      return () => subscription.remove();
    },
  };
}
