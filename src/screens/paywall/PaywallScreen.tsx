import { useIsPremium } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { PremiumOffer } from './PremiumOffer';
import { PurchaseSuccess } from './PurchaseSuccess';

/** Success follows the entitlement, so it also covers a restore and a payment that completes later. */
export function PaywallScreen({ route }: RootScreenProps<'Paywall'>) {
  const isPremium = useIsPremium();
  return isPremium ? (
    <PurchaseSuccess />
  ) : (
    <PremiumOffer reason={route.params.reason} />
  );
}
