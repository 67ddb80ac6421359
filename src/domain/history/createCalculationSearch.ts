import { parseDecimal, type NumberSeparators } from '../amount/parseDecimal';
import type { Calculation } from '../calculation/Calculation';
import { normalizeSearchText } from '../search/normalizeSearchText';

/** The most that any currency has. */
const MAX_FRACTION_DIGITS = 3;

/** Returns each number that `term` can mean, written as `String(price)` writes it. */
function listPricePrefixes(
  term: string,
  separators: NumberSeparators,
): string[] {
  const result = parseDecimal(term, {
    ...separators,
    maxFractionDigits: MAX_FRACTION_DIGITS,
  });
  if (result.status === 'ambiguous') {
    return [result.groupedValue, result.decimalValue].map(String);
  }
  return result.status === 'valid' ? [String(result.value)] : [];
}

function parseQuery(query: string, separators: NumberSeparators) {
  const queryText = query.replace(/\p{Sc}/gu, ' ');
  // A price may contain spaces, as in "1 200".
  const isPrice = listPricePrefixes(queryText, separators).length > 0;
  return (isPrice ? [queryText] : queryText.split(/\s+/))
    .map(term => ({
      text: normalizeSearchText(term),
      pricePrefixes: listPricePrefixes(term, separators),
    }))
    .filter(({ text }) => text !== '');
}

/**
 * Returns a function that turns a query into a predicate. An entry matches when each term of the
 * query is part of one of its texts or the start of its price.
 */
export function createCalculationSearch(
  getSearchTexts: (calculation: Calculation) => string[],
  separators: NumberSeparators,
): (query: string) => (calculation: Calculation) => boolean {
  const normalizedTexts = new Map<string, string>();

  function getNormalizedText(text: string): string {
    let normalizedText = normalizedTexts.get(text);
    if (normalizedText === undefined) {
      normalizedText = normalizeSearchText(text);
      normalizedTexts.set(text, normalizedText);
    }
    return normalizedText;
  }

  return query => {
    const terms = parseQuery(query, separators);
    return calculation =>
      terms.every(
        term =>
          term.pricePrefixes.some(prefix =>
            String(calculation.price).startsWith(prefix),
          ) ||
          getSearchTexts(calculation).some(text =>
            getNormalizedText(text).includes(term.text),
          ),
      );
  };
}
