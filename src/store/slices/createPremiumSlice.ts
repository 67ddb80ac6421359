import type {
  PurchaseOutcome,
  RestoreOutcome,
  StoreEntitlement,
} from '../../services/billing/Billing';
import type { SliceContext } from '../SliceContext';

export function createPremiumSlice({
  store,
  persistence,
  services: { billing, clock },
}: SliceContext) {
  let entitlementRevision = 0;

  /**
   * Never rejects. After a failed write the entitlement applies in memory, because the user has
   * already paid; the next verification repeats the write.
   */
  function saveEntitlement(storeEntitlement: StoreEntitlement): Promise<void> {
    entitlementRevision += 1;
    const verifiedAt = clock.getCurrentTime().toISOString();
    const entitlement = { ...storeEntitlement, verifiedAt };
    return persistence
      .updateData(() => ({ entitlement }))
      .catch(() => store.setState({ entitlement }));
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
