import { appConfig } from '../../config/appConfig';
import { getPendingProductId } from '../../domain/premium/PendingPurchase';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { PLANS, type Plan } from './useStoreProducts';

/** Returns the plan whose pending payment may still complete. */
export function usePendingPlan(): Plan | undefined {
  const { clock } = useServices();
  const { pendingPurchase } = useAppStore(state => state.entitlement);
  const productId = getPendingProductId(
    pendingPurchase,
    clock.getCurrentTime(),
  );
  return PLANS.find(plan => appConfig.productIds[plan] === productId);
}
