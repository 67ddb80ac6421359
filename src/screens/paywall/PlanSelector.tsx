import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { PlanCard } from './PlanCard';
import { PLANS, type Plan, type ProductsState } from './useStoreProducts';

interface PlanSelectorProps {
  productsState: ProductsState;
  selectedPlan: Plan;
  /** Disables the unselected plan. */
  isLocked: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanSelector({
  productsState: { status, products },
  selectedPlan,
  isLocked,
  onSelect,
}: PlanSelectorProps) {
  const { t } = useTranslation();

  if (status === 'failed') {
    return <StoreUnreachableCard />;
  }
  return (
    <Stack>
      <Row
        role="radiogroup"
        aria-label={t('premium.plans.label')}
        align="stretch"
        gap="sm"
      >
        {PLANS.map(plan => (
          <PlanCard
            key={plan}
            plan={plan}
            product={products?.[plan]}
            isSelected={plan === selectedPlan}
            isDisabled={isLocked && plan !== selectedPlan}
            onPress={() => onSelect(plan)}
          />
        ))}
      </Row>
      {products && (
        <Text variant="caption" color="textSecondary" align="center">
          {t(`premium.plans.${selectedPlan}.terms`, {
            price: products[selectedPlan].displayPrice,
          })}
        </Text>
      )}
    </Stack>
  );
}

function StoreUnreachableCard() {
  const { t } = useTranslation();
  useAnnouncement(t('premium.unreachable.title'));

  return (
    <Card tone="warning" accessible>
      <Row gap="lg">
        <Icon icon={CloudOff} size={28} color="warning" />
        <Stack flex={1} gap="xs">
          <Text variant="bodyStrong" color="warning">
            {t('premium.unreachable.title')}
          </Text>
          <Text variant="caption" color="warning">
            {t('premium.unreachable.message')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
