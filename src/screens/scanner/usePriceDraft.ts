import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ProductCatalogItem } from '../../data/catalogItems';
import type { CalculationSource } from '../../domain/calculation/Calculation';
import type { PriceTier, TierPrices } from '../../domain/estimate/TierPrices';
import { useProfile } from '../../hooks/useAppStore';
import { usePriceForm } from '../../hooks/usePriceForm';
import { useFormatter } from '../../i18n/useFormatter';
import { usePriceEstimator } from './usePriceEstimator';

interface Estimate {
  item: ProductCatalogItem;
  prices: TierPrices;
  tier: PriceTier;
}

interface PriceInput {
  text: string;
  currency: string;
}

export type PriceDraft = ReturnType<typeof usePriceDraft>;

/** The unsaved entry: an optional catalog item, and a price that is either its estimate or typed. */
export function usePriceDraft(onSaved: () => void) {
  const { formatAmountInput } = useFormatter();
  const profile = useProfile();
  const estimatePrices = usePriceEstimator();
  const { submitPrice, ...priceForm } = usePriceForm();
  const { form, currency, selectCurrency } = priceForm;
  const text = useWatch({ control: form.control, name: 'price' });
  const [estimate, setEstimate] = useState<Estimate>();
  const [replacedInput, setReplacedInput] = useState<PriceInput>();

  function formatEstimate({ prices, tier }: Estimate): string {
    return formatAmountInput(prices[tier], profile.currency);
  }

  const isEstimated =
    estimate !== undefined &&
    currency === profile.currency &&
    text === formatEstimate(estimate);
  const hasTypedPrice = text !== '' && !isEstimated;

  function fillPrice(input: PriceInput): void {
    selectCurrency(input.currency);
    form.setValue('price', input.text);
    form.clearErrors();
  }

  function fillEstimate(nextEstimate: Estimate): void {
    setEstimate(nextEstimate);
    fillPrice({
      text: formatEstimate(nextEstimate),
      currency: profile.currency,
    });
  }

  /** A typed price stays, since it is more exact than the estimate of any item. */
  function selectItem(item: ProductCatalogItem): void {
    const nextEstimate: Estimate = {
      item,
      prices: estimatePrices(item),
      tier: 'median',
    };
    if (hasTypedPrice) {
      setEstimate(nextEstimate);
    } else {
      fillEstimate(nextEstimate);
    }
  }

  function selectTier(tier: PriceTier): void {
    if (hasTypedPrice) {
      setReplacedInput({ text, currency });
    }
    if (estimate) {
      fillEstimate({ ...estimate, tier });
    }
  }

  function saveDraft(source: CalculationSource): Promise<void> {
    const item = estimate?.item;
    return submitPrice(
      {
        source,
        catalogItemId: item?.id,
        category: item?.category,
        recurrence: item?.unit === 'perMonth' ? 'monthly' : 'once',
      },
      onSaved,
    );
  }

  return {
    ...priceForm,
    estimate,
    isEstimated,
    hasTypedPrice,
    /** The typed price that a tier replaced. `fillPrice` restores it. */
    replacedInput: isEstimated ? replacedInput : undefined,
    fillPrice,
    selectItem,
    selectTier,
    saveDraft,
  };
}
