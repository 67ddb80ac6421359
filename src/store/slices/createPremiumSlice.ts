import type { Entitlement } from '../../domain/premium/Entitlement';
import { getPendingProductId } from '../../domain/premium/PendingPurchase';
import type {
  PurchaseOutcome,
  RestoreOutcome,
  StoreEntitlement,
} from '../../services/billing/Billing';
import type { AppData } from '../../storage/AppData';
import type { SliceContext } from '../SliceContext';

export function createPremiumSlice({
  store,
  persistence,
  services: { billing, clock },
}: SliceContext) {
  let entitlementRevision = 0;

  /**
   * Never rejects. After a failed write the change applies in memory, because the store has already
   * accepted the purchase; the next verification repeats the write.
   */
  function updateEntitlement(
    getEntitlement: (current: Entitlement) => Entitlement,
  ): Promise<void> {
    const getChanges = ({ entitlement }: AppData) => ({
      entitlement: getEntitlement(entitlement),
    });
    return persistence
      .updateData(getChanges)
      .catch(() => store.setState(getChanges));
  }

  function saveEntitlement(storeEntitlement: StoreEntitlement): Promise<void> {
    entitlementRevision += 1;
    const verifiedAt = clock.getCurrentTime().toISOString();
    return updateEntitlement(({ pendingPurchase }) => ({
      ...storeEntitlement,
      verifiedAt,
      pendingPurchase: storeEntitlement.premium ? undefined : pendingPurchase,
    }));
  }

  function savePendingPurchase(productId: string): Promise<void> {
    const requestedAt = clock.getCurrentTime().toISOString();
    return updateEntitlement(entitlement => ({
      ...entitlement,
      pendingPurchase: { productId, requestedAt },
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

    /**
     * While one product is pending, another would charge twice, so it is not requested. The same
     * product is, because its request may have been declined and a store sells it only once.
     */
    async buyPremium(productId: string): Promise<PurchaseOutcome> {
      const pendingProductId = getPendingProductId(
        store.getState().entitlement.pendingPurchase,
        clock.getCurrentTime(),
      );
      if (pendingProductId && pendingProductId !== productId) {
        return { type: 'pending' };
      }
      const outcome = await billing.buy(productId);
      // Where the store lists pending purchases, `billing.buy` blocks the other product itself.
      if (outcome.type === 'pending' && !billing.canListPendingPurchases) {
        await savePendingPurchase(productId);
      }
      return applyOutcome(outcome);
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
