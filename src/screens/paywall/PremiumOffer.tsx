import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { appConfig } from '../../config/appConfig';
import { PENDING_PURCHASE_TIMEOUT_HOURS } from '../../domain/premium/PendingPurchase';
import {
  useBillingRequest,
  type BillingOutcomeType,
} from '../../hooks/useBillingRequest';
import { useRootNavigation, type PaywallReason } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { useDoubleTapGuard } from '../../ui/useDoubleTapGuard';
import { BenefitList } from './BenefitList';
import { BuyButton } from './BuyButton';
import { LegalLinks } from './LegalLinks';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallHero } from './PaywallHero';
import { PlanSelector } from './PlanSelector';
import { useIsTallWindow } from './useIsTallWindow';
import { usePendingPlan } from './usePendingPlan';
import { useStoreProducts, type Plan } from './useStoreProducts';

/** In a short window the plans precede the benefits, so both prices show without scrolling. */
export function PremiumOffer({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const blockSecondTap = useDoubleTapGuard();
  const isTallWindow = useIsTallWindow();
  const { productsState, loadProducts } = useStoreProducts();
  const pendingPlan = usePendingPlan();
  const [selectedPlan, setSelectedPlan] = useState<Plan>(
    pendingPlan ?? 'lifetime',
  );
  const plan = pendingPlan ?? selectedPlan;
  const [outcomeType, setOutcomeType] = useState<BillingOutcomeType>();
  const { activeRequest, requestPurchase, requestRestore } =
    useBillingRequest(setOutcomeType);

  const isPaymentPending = outcomeType === 'pending';
  const isPurchaseBlocked = activeRequest !== undefined || isPaymentPending;

  function retryLoadingProducts() {
    blockSecondTap();
    loadProducts();
  }

  const footer = (
    <>
      {outcomeType && !activeRequest && (
        <OutcomeNotice outcomeType={outcomeType} />
      )}
      {pendingPlan && !outcomeType && (
        <Notice
          tone="warning"
          icon={Hourglass}
          message={t('premium.otherPlanPaused', {
            hours: PENDING_PURCHASE_TIMEOUT_HOURS,
          })}
        />
      )}
      {productsState.status === 'failed' ? (
        <Button label={t('common.retry')} onPress={retryLoadingProducts} />
      ) : (
        <BuyButton
          productsState={productsState}
          plan={plan}
          isPurchasing={activeRequest === 'buy'}
          isPaymentPending={isPaymentPending}
          isDisabled={isPurchaseBlocked}
          onPress={() => requestPurchase(appConfig.productIds[plan])}
        />
      )}
      <Row canWrap gap="none" style={styles.secondaryActions}>
        <Button
          variant="text"
          isCompact
          label={t('premium.restore')}
          isLoading={activeRequest === 'restore'}
          isDisabled={activeRequest === 'buy'}
          onPress={requestRestore}
        />
        {reason === 'scanLimit' && (
          <Button
            variant="text"
            isCompact
            label={t('premium.enterPrice')}
            onPress={() => navigation.goBack()}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen footer={footer}>
      <PaywallHero reason={reason} onClose={() => navigation.goBack()} />
      {isTallWindow && <BenefitList />}
      <PlanSelector
        productsState={productsState}
        selectedPlan={plan}
        isLocked={isPurchaseBlocked || pendingPlan !== undefined}
        onSelect={setSelectedPlan}
      />
      {!isTallWindow && <BenefitList />}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryActions: {
    justifyContent: 'space-around',
    marginVertical: -SPACING.xs,
  },
});
