import type { LocalDate, Timestamp } from '../dates/LocalDate';

/** Every request uses this base, so that it reveals nothing about the user's currency. */
export const RATES_BASE_CURRENCY = 'EUR';

export interface ExchangeRates {
  base: string;
  date: LocalDate;
  /** Units of each currency per one unit of `base`. */
  rates: Record<string, number>;
}

export interface RateCache extends ExchangeRates {
  fetchedAt: Timestamp;
}

export function getRate(
  exchangeRates: ExchangeRates,
  currency: string,
): number | undefined {
  return currency === exchangeRates.base ? 1 : exchangeRates.rates[currency];
}
