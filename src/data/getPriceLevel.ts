import priceLevels from './priceLevels.json';

const US_PRICE_LEVEL = 1;

/** World Bank indicator PA.NUS.PRVT.PLI (CC BY 4.0): each country's latest value since 2020. */
const PRICE_LEVELS: Record<string, number> = priceLevels;

/** Returns the household price level of `country` relative to the United States, or 1 if unknown. */
export function getPriceLevel(country: string): number {
  return PRICE_LEVELS[country] ?? US_PRICE_LEVEL;
}
