import type { ProductCatalogItem } from '../../data/catalogItems';
import { estimateCatalogPrices } from '../../data/estimateCatalogPrices';
import type { TierPrices } from '../../domain/estimate/TierPrices';
import { useAppStore, useProfile } from '../../hooks/useAppStore';

/** Returns a function that estimates an item's local prices, in the profile currency. */
export function usePriceEstimator(): (item: ProductCatalogItem) => TierPrices {
  const profile = useProfile();
  const rateCache = useAppStore(state => state.rateCache);
  return item => estimateCatalogPrices(item, profile, rateCache);
}
