export const PRICE_TIERS = ['low', 'median', 'high'] as const;
export type PriceTier = (typeof PRICE_TIERS)[number];

/** The price of each tier, all in one currency. */
export type TierPrices = Record<PriceTier, number>;
