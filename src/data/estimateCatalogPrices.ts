import { adjustToPriceLevel } from '../domain/estimate/adjustToPriceLevel';
import { roundToShopPrice } from '../domain/estimate/roundToShopPrice';
import type { TierPrices } from '../domain/estimate/TierPrices';
import type { Profile } from '../domain/profile/Profile';
import type { ExchangeRates } from '../domain/rates/ExchangeRates';
import type { ProductCatalogItem } from './catalogItems';
import { getMinorUnits } from './currencies';
import { getPriceLevel } from './getPriceLevel';
import { convertBundledPrice } from './rateSnapshot';

/** Estimates what `item` costs in `country`, in `currency`. Without a `rateCache`, the bundled rates apply. */
export function estimateCatalogPrices(
  item: ProductCatalogItem,
  { country, currency }: Pick<Profile, 'country' | 'currency'>,
  rateCache: ExchangeRates | null,
): TierPrices {
  function estimatePrice(usPrice: number): number {
    const localPrice = {
      amount: adjustToPriceLevel(usPrice, item.market, getPriceLevel(country)),
      currency: item.priceCurrency,
    };
    const { amount } = convertBundledPrice(localPrice, currency, rateCache);
    return roundToShopPrice(amount, getMinorUnits(currency));
  }

  return {
    low: estimatePrice(item.lowPrice),
    median: estimatePrice(item.medianPrice),
    high: estimatePrice(item.highPrice),
  };
}
