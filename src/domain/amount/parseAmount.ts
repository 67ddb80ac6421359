import { normalizeNumberText } from './normalizeNumberText';
import {
  parseDecimal,
  type DecimalParseResult,
  type DecimalRules,
} from './parseDecimal';

export const MAX_AMOUNT = 1e12;

export interface AmountRules extends DecimalRules {
  /** The code and symbols of the selected currency. */
  currencySymbols: string[];
  /** The codes and symbols of every currency. */
  knownCurrencySymbols: string[];
}

export type AmountParseResult =
  DecimalParseResult | { status: 'zero' | 'tooLarge' | 'otherCurrency' };

/** A full stop after a letter ends an abbreviation ("Rs.50"); any other is decimal ("$.50"). */
const PREFIX_PATTERN = /^(?:[\p{L}/]\.|[^\d.,\u066b-])*/u;
const SUFFIX_PATTERN = /[^\d.,\u066b-]\D*$/;
/** Price tags write a whole amount as "12,-", "12.--" or "12/-". */
const WHOLE_AMOUNT_MARK_PATTERN = /(\d)[.,/]-+(?!.*\d)/;
/** "3k" can mean 3,000 even where K is the symbol of the selected currency. */
const THOUSANDS_SUFFIX_PATTERN = /\d ?k$/i;

function toSymbolKey(symbol: string): string {
  return symbol.replace(/[. ]/g, '').toUpperCase();
}

function includesSymbol(symbols: string[], symbolKey: string): boolean {
  return symbols.some(symbol => toSymbolKey(symbol) === symbolKey);
}

/** A single Latin letter ("12q") is more often a typo than a currency symbol. */
function isCurrencySymbol(symbolKey: string, rules: AmountRules): boolean {
  return (
    !/^[A-Z]$/.test(symbolKey) &&
    includesSymbol(rules.knownCurrencySymbols, symbolKey)
  );
}

function splitAffixes(text: string) {
  const prefix = text.match(PREFIX_PATTERN)?.[0] ?? '';
  const remainder = text.slice(prefix.length);
  const suffix = remainder.match(SUFFIX_PATTERN)?.[0] ?? '';
  return {
    numberText: remainder.slice(0, remainder.length - suffix.length),
    affixes: [prefix, suffix].map(toSymbolKey).filter(affix => affix !== ''),
  };
}

/** Parses a typed or pasted amount of money greater than 0 and at most `MAX_AMOUNT`. */
export function parseAmount(
  text: string,
  rules: AmountRules,
): AmountParseResult {
  const normalizedText = normalizeNumberText(text);
  if (THOUSANDS_SUFFIX_PATTERN.test(normalizedText)) {
    return { status: 'letters' };
  }
  const { numberText, affixes } = splitAffixes(
    normalizedText.replace(WHOLE_AMOUNT_MARK_PATTERN, '$1'),
  );
  const unexpectedAffix = affixes.find(
    affix => !includesSymbol(rules.currencySymbols, affix),
  );
  if (unexpectedAffix) {
    return {
      status: isCurrencySymbol(unexpectedAffix, rules)
        ? 'otherCurrency'
        : 'letters',
    };
  }

  const result = parseDecimal(numberText, rules);
  if (result.status !== 'valid') {
    return result;
  }
  if (result.value === 0) {
    return { status: 'zero' };
  }
  return result.value > MAX_AMOUNT ? { status: 'tooLarge' } : result;
}
