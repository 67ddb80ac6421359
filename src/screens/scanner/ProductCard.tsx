import { StyleSheet } from 'react-native';
import type { ProductCatalogItem } from '../../data/catalogItems';
import { useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { OptionCard } from '../../ui/OptionCard';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/useIsNarrowWindow';
import { usePriceEstimator } from './usePriceEstimator';

interface ProductCardProps {
  item: ProductCatalogItem;
  /** Absent for an item chosen in the catalog search. */
  confidence?: number;
  isSelected: boolean;
  onSelect: (item: ProductCatalogItem) => void;
}

export function ProductCard({
  item,
  confidence,
  isSelected,
  onSelect,
}: ProductCardProps) {
  const { t, language, formatMoney, formatPercent } = useFormatter();
  const { currency } = useProfile();
  const isNarrow = useIsNarrowWindow();
  const estimatePrices = usePriceEstimator();

  const typicalPrice = (
    <Stack gap="none" align="end" style={styles.price}>
      <Text variant="bodyStrong" align="end">
        {formatMoney(estimatePrices(item).median, currency)}
      </Text>
      {item.unit && (
        <Text variant="micro" color="textSecondary" align="end">
          {t(`scanner.units.${item.unit}`)}
        </Text>
      )}
    </Stack>
  );

  return (
    <OptionCard
      title={item.names[language]}
      illustration={item.illustration}
      trailing={typicalPrice}
      isSelected={isSelected}
      onPress={() => onSelect(item)}
      style={styles.card}
    >
      {confidence !== undefined && (
        <Row gap="sm">
          <ProgressBar fraction={confidence} style={styles.confidenceBar} />
          <Text variant="caption" color="textSecondary">
            {isNarrow
              ? formatPercent(confidence)
              : t('scanner.candidates.match', {
                  percent: formatPercent(confidence),
                })}
          </Text>
        </Row>
      )}
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingStart: SPACING.sm, paddingVertical: SPACING.sm },
  price: { maxWidth: '40%' },
  confidenceBar: { width: 56 },
});
