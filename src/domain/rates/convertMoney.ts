import type { LocalDate } from '../dates/LocalDate';
import { getRate, type ExchangeRates } from './ExchangeRates';

export interface Money {
  amount: number;
  currency: string;
}

export interface ConvertedMoney extends Money {
  /** Absent when the amount was already in the target currency. */
  rateDate?: LocalDate;
}

/** Returns `undefined` when the currencies differ and `exchangeRates` lacks either of them. */
export function convertMoney(
  money: Money,
  targetCurrency: string,
  exchangeRates: ExchangeRates | null,
): ConvertedMoney | undefined {
  if (money.currency === targetCurrency) {
    return money;
  }
  if (!exchangeRates) {
    return undefined;
  }
  const sourceRate = getRate(exchangeRates, money.currency);
  const targetRate = getRate(exchangeRates, targetCurrency);
  if (sourceRate === undefined || targetRate === undefined) {
    return undefined;
  }
  return {
    amount: (money.amount / sourceRate) * targetRate,
    currency: targetCurrency,
    rateDate: exchangeRates.date,
  };
}

/** Converts with the newest of `candidateRates` that has both currencies. */
export function convertMoneyWithNewestRates(
  money: Money,
  targetCurrency: string,
  candidateRates: ExchangeRates[],
): ConvertedMoney | undefined {
  return [...candidateRates]
    .sort((first, second) => (first.date < second.date ? 1 : -1))
    .map(exchangeRates => convertMoney(money, targetCurrency, exchangeRates))
    .find(convertedMoney => convertedMoney !== undefined);
}
