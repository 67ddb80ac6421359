import type {
  PurchaseOutcome,
  RestoreOutcome,
  StoreEntitlement,
} from '../../services/billing/Billing';
import type { SliceContext } from '../SliceContext';

export function createPremiumSlice({
  persistence,
  services: { billing, clock },
}: SliceContext) {
  let entitlementRevision = 0;

  function saveEntitlement(entitlement: StoreEntitlement): Promise<void> {
    entitlementRevision += 1;
    const verifiedAt = clock.getCurrentTime().toISOString();
    return persistence.updateData(() => ({
      entitlement: { ...entitlement, verifiedAt },
    }));
  }

  async function applyOutcome<Outcome extends RestoreOutcome>(
    outcome: Outcome,
  ): Promise<Outcome> {
    if (outcome.type === 'purchased') {
      await saveEntitlement({ premium: true, productId: outcome.productId });
    }
    return outcome;
  }

  return {
    saveEntitlement,

    async buyPremium(productId: string): Promise<PurchaseOutcome> {
      return applyOutcome(await billing.buy(productId));
    },

    async restorePurchases(): Promise<RestoreOutcome> {
      return applyOutcome(await billing.restore());
    },

    /** An unreachable store changes nothing, so Premium works offline. */
    async verifyEntitlement(): Promise<void> {
      const revisionAtRequest = entitlementRevision;
      const entitlement = await billing.getEntitlement().catch(() => undefined);
      // A purchase that completed during the request is newer than the response.
      if (entitlement && entitlementRevision === revisionAtRequest) {
        await saveEntitlement(entitlement);
      }
    },
  };
}
