import { useState } from 'react';
import type { RestoreOutcome } from '../services/billing/Billing';
import type { StatusTone } from '../ui/statusIcons';
import { useActionRunner } from './useActionRunner';
import { useAppActions } from './useAppStore';

type BillingRequest = 'buy' | 'restore';
export type BillingOutcomeType = RestoreOutcome['type'];

export const BILLING_OUTCOME_TONES: Record<BillingOutcomeType, StatusTone> = {
  purchased: 'success',
  cancelled: 'neutral',
  pending: 'warning',
  error: 'danger',
  nothingToRestore: 'neutral',
};

/** Runs one purchase or restore at a time. `activeRequest` is the one that awaits the store. */
export function useBillingRequest(
  onOutcome: (outcomeType: BillingOutcomeType) => void,
) {
  const { buyPremium, restorePurchases } = useAppActions();
  const runAction = useActionRunner();
  const [activeRequest, setActiveRequest] = useState<BillingRequest>();

  function runRequest(
    request: BillingRequest,
    getOutcome: () => Promise<RestoreOutcome>,
  ): Promise<void> {
    return runAction(async () => {
      setActiveRequest(request);
      try {
        onOutcome((await getOutcome()).type);
      } finally {
        setActiveRequest(undefined);
      }
    });
  }

  return {
    activeRequest,
    requestPurchase: (productId: string) =>
      runRequest('buy', () => buyPremium(productId)),
    requestRestore: () => runRequest('restore', restorePurchases),
  };
}
