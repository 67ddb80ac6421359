/** The exponent `k` of `local price = US price × priceLevel^k` for each kind of market. */
const PRICE_LEVEL_EXPONENTS = {
  /** Food, services and housing, whose costs are mostly local wages and rents. */
  local: 1,
  /** Other goods, which are traded worldwide and sold with a local margin. */
  mixed: 0.15,
  /** Electronics, appliances, vehicles and other items with about one price worldwide. */
  global: 0,
};

export type Market = keyof typeof PRICE_LEVEL_EXPONENTS;

/** `priceLevel` is a country's household price level, where the United States is 1. */
export function adjustToPriceLevel(
  usPrice: number,
  market: Market,
  priceLevel: number,
): number {
  return usPrice * priceLevel ** PRICE_LEVEL_EXPONENTS[market];
}
