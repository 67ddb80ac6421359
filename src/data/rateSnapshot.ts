import {
  convertMoneyWithNewestRates,
  type ConvertedMoney,
  type Money,
} from '../domain/rates/convertMoney';
import type { ExchangeRates } from '../domain/rates/ExchangeRates';
import snapshotRates from './snapshotRates.json';

export const RATE_SNAPSHOT: ExchangeRates = snapshotRates;

/**
 * Converts a catalog or challenge price with the newer of `rateCache` and the snapshot that has
 * both currencies. Prices that the user types convert with the cache only.
 */
export function convertBundledPrice(
  money: Money,
  targetCurrency: string,
  rateCache: ExchangeRates | null,
): ConvertedMoney {
  const convertedMoney = convertMoneyWithNewestRates(
    money,
    targetCurrency,
    rateCache ? [rateCache, RATE_SNAPSHOT] : [RATE_SNAPSHOT],
  );
  if (!convertedMoney) {
    throw new RangeError(
      `No exchange rate from ${money.currency} to ${targetCurrency}`,
    );
  }
  return convertedMoney;
}
