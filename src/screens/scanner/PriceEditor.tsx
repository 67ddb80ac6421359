import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { PriceCurrencySelector } from '../../components/PriceCurrencySelector';
import { PRICE_TIERS } from '../../domain/estimate/TierPrices';
import { useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { SPACING } from '../../ui/tokens';
import { appendPriceUnit } from './appendPriceUnit';
import type { PriceDraft } from './usePriceDraft';

/** A longer work time would wrap beside the price on a 320-point screen. */
const MAX_LARGE_BADGE_LENGTH = 12;

interface PriceEditorProps {
  draft: PriceDraft;
  /** Shows the tiers already, so that the layout stays when the estimate arrives. */
  isEstimatePending?: boolean;
  onSubmit: () => void;
}

/** The price field with its live work time and, for a catalog item, the usual range and tiers. */
export function PriceEditor({
  draft,
  isEstimatePending,
  onSubmit,
}: PriceEditorProps) {
  const { t, formatMoney, formatWorkTime } = useFormatter();
  const profile = useProfile();
  const { form, estimate, isEstimated, replacedInput, workMinutes } = draft;
  const label = t(
    isEstimated ? 'scanner.price.estimated' : 'scanner.price.label',
  );
  const rangeText =
    estimate &&
    t('scanner.price.range', {
      low: formatMoney(estimate.prices.low, profile.currency),
      high: formatMoney(estimate.prices.high, profile.currency),
    });

  const workTimeText =
    workMinutes === undefined
      ? undefined
      : formatWorkTime(workMinutes, profile);

  const accessories = estimate ? (
    <>
      {isEstimated && (
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('scanner.price.edit')}
          onPress={() => form.setFocus('price')}
          style={styles.editButton}
        />
      )}
      {workTimeText ? (
        <Badge
          isLarge={workTimeText.length <= MAX_LARGE_BADGE_LENGTH}
          tone="warning"
          label={workTimeText}
          style={styles.workTime}
        />
      ) : null}
    </>
  ) : (
    <PriceCurrencySelector
      currency={draft.currency}
      onSelect={draft.selectCurrency}
    />
  );

  return (
    <Stack gap="xs">
      <AmountField
        control={form.control}
        name="price"
        label={appendPriceUnit(t, label, estimate?.item.unit)}
        hint={rangeText ?? workTimeText}
        currency={draft.currency}
        selectTextOnFocus={isEstimated}
        onSubmitEditing={onSubmit}
        trailing={accessories}
      />
      {draft.staleRatesNote ? (
        <Notice tone="warning" message={draft.staleRatesNote} />
      ) : null}
      {(estimate || isEstimatePending) && (
        <ChipGroup
          hasEqualWidths
          isDisabled={!estimate}
          label={t('scanner.tiers.label')}
          options={PRICE_TIERS.map(tier => ({
            value: tier,
            label: t(`scanner.tiers.${tier}`),
          }))}
          selectedValue={isEstimated ? estimate?.tier : undefined}
          onSelect={draft.selectTier}
        />
      )}
      {replacedInput && (
        <Button
          isCompact
          variant="text"
          label={t('scanner.price.restore', { price: replacedInput.text })}
          onPress={() => draft.fillPrice(replacedInput)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  editButton: { marginHorizontal: -SPACING.sm },
  workTime: { maxWidth: '45%' },
});
