import {
  CURRENCY_CODES,
  getCurrencySymbols,
  getMaxFractionDigits,
} from '../data/currencies';
import type { AmountRules } from '../domain/amount/parseAmount';
import type { Formatter } from './createFormatter';

const KNOWN_CURRENCY_SYMBOLS = CURRENCY_CODES.flatMap(getCurrencySymbols);

export function getAmountRules(
  formatter: Formatter,
  currency: string,
): AmountRules {
  return {
    ...formatter.getSeparators(),
    maxFractionDigits: getMaxFractionDigits(currency),
    // The phone's own symbol can differ from the bundled ones.
    currencySymbols: [
      ...getCurrencySymbols(currency),
      formatter.getCurrencySymbol(currency),
    ],
    knownCurrencySymbols: KNOWN_CURRENCY_SYMBOLS,
  };
}
