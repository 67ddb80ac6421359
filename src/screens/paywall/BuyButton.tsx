import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import type { Plan, ProductsState } from './useStoreProducts';

interface BuyButtonProps {
  productsState: ProductsState;
  plan: Plan;
  isPurchasing: boolean;
  isPaymentPending: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function BuyButton({
  productsState: { products },
  plan,
  isPurchasing,
  isPaymentPending,
  ...buttonProps
}: BuyButtonProps) {
  const { t } = useTranslation();

  function getLabel(): string {
    if (!products) {
      return t('premium.loading');
    }
    if (isPurchasing) {
      return t('premium.purchasing');
    }
    if (isPaymentPending) {
      return t('premium.paymentPending');
    }
    return t(`premium.plans.${plan}.buy`, {
      price: products[plan].displayPrice,
    });
  }

  return (
    <Button
      {...buttonProps}
      label={getLabel()}
      isLoading={!products || isPurchasing}
    />
  );
}
