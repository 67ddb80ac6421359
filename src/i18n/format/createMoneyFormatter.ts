import { getMaxFractionDigits, getMinorUnits } from '../../data/currencies';
import { roundToFractionDigits } from '../../domain/amount/roundToFractionDigits';
import { getNumberFormat } from './intlCache';

/** Below this amount, decimals are shown even in a currency without minor units (¥12.50). */
const SMALL_AMOUNT_LIMIT = 100;
const MAX_DISPLAYED_FRACTION_DIGITS = 12;

function selectFractionDigits(amount: number, currency: string): number {
  const magnitude = Math.abs(amount);
  const fractionDigits =
    magnitude < SMALL_AMOUNT_LIMIT
      ? getMaxFractionDigits(currency)
      : getMinorUnits(currency);
  if (magnitude === 0 || roundToFractionDigits(magnitude, fractionDigits) > 0) {
    return fractionDigits;
  }
  const firstSignificantDigitPosition = Math.ceil(-Math.log10(magnitude));
  return Math.min(firstSignificantDigitPosition, MAX_DISPLAYED_FRACTION_DIGITS);
}

export function createMoneyFormatter(locale: string) {
  /** Shows all `fractionDigits`, or none when the rounded amount is whole. */
  function formatAmount(
    amount: number,
    fractionDigits: number,
    options: Intl.NumberFormatOptions,
  ): string {
    const roundedAmount = roundToFractionDigits(amount, fractionDigits);
    const digitCount = Number.isInteger(roundedAmount) ? 0 : fractionDigits;
    return getNumberFormat(locale, {
      ...options,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }).format(roundedAmount);
  }

  /** Returns "€150" or "€3.50". An amount that would round to 0 gets more decimals ("€0.004"). */
  function formatMoney(amount: number, currency: string): string {
    const text = formatAmount(amount, selectFractionDigits(amount, currency), {
      style: 'currency',
      currency,
    });
    // In right-to-left text, "US$" would display as "$US" without a mark after its sign.
    return locale.startsWith('ar')
      ? text.replace(/[A-Z]\p{Sc}/u, '$&\u200e')
      : text;
  }

  /** Has no grouping: deleting a digit from "3,000" would leave "3,00", which parses as 3. */
  function formatAmountInput(amount: number, currency: string): string {
    return formatAmount(amount, getMaxFractionDigits(currency), {
      useGrouping: false,
    });
  }

  function formatSample(currency: string): string {
    return formatMoney(1, currency).replace(/\p{Cf}/gu, '');
  }

  function getCurrencySymbol(currency: string): string {
    // The Cape Verdean escudo has an invisible symbol in pt-CV.
    return (
      formatSample(currency)
        .replace(/\p{Nd}/u, '')
        .trim() || currency
    );
  }

  /** Returns whether the symbol precedes the digits in reading order. */
  function isCurrencySymbolPrefix(currency: string): boolean {
    return !/^\p{Nd}/u.test(formatSample(currency));
  }

  return {
    formatMoney,
    formatAmountInput,
    getCurrencySymbol,
    isCurrencySymbolPrefix,
  };
}
