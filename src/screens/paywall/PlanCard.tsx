import { View } from 'react-native';
import { useAppStore, useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import type { StoreProduct } from '../../services/billing/Billing';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { FittedText } from '../../ui/FittedText';
import { OptionCard } from '../../ui/OptionCard';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { calculateProductMinutes } from './calculateProductMinutes';
import type { Plan } from './useStoreProducts';

interface PlanCardProps {
  plan: Plan;
  /** Undefined while the price loads. */
  product: StoreProduct | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, product, ...optionProps }: PlanCardProps) {
  const { t, formatWorkTime } = useFormatter();
  const styles = useStyles();
  const profile = useProfile();
  const rateCache = useAppStore(state => state.rateCache);
  const workMinutes =
    product && calculateProductMinutes(product, profile, rateCache);

  return (
    <OptionCard
      {...optionProps}
      title={t(`premium.plans.${plan}.title`)}
      trailing={null}
      style={styles.card}
    >
      {product ? (
        <FittedText style={styles.price}>{product.displayPrice}</FittedText>
      ) : (
        <>
          <View style={[styles.skeleton, styles.priceSkeleton]} />
          <View style={styles.skeleton} />
        </>
      )}
      {workMinutes !== undefined && (
        <Text variant="caption" color="textSecondary">
          {t(`premium.plans.${plan}.workTime`, {
            workTime: formatWorkTime(workMinutes, profile),
          })}
        </Text>
      )}
    </OptionCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, alignItems: 'flex-start', paddingVertical: SPACING.md },
  price: { marginVertical: 2 },
  skeleton: {
    height: 12,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
    opacity: 0.08,
  },
  priceSkeleton: { width: '60%', height: 22 },
}));
