import { normalizeNumberText } from '../../domain/amount/normalizeNumberText';
import {
  ARABIC_DECIMAL_SEPARATOR,
  type NumberSeparators,
} from '../../domain/amount/parseDecimal';
import { roundToFractionDigits } from '../../domain/amount/roundToFractionDigits';
import { getNumberFormat } from './intlCache';

const DEFAULT_FRACTION_DIGITS = 2;
const MIN_DISPLAYED_FRACTION = 0.001;
const MAX_INCOMPLETE_FRACTION = 0.99;

// Every value is rounded before it reaches Intl, because iOS and Android round ties differently.
export function createNumberFormatter(locale: string) {
  function formatDecimal(
    value: number,
    maximumFractionDigits: number,
    useGrouping: boolean,
  ): string {
    return getNumberFormat(locale, {
      maximumFractionDigits,
      useGrouping,
    }).format(roundToFractionDigits(value, maximumFractionDigits));
  }

  function formatNumber(
    value: number,
    maxFractionDigits = DEFAULT_FRACTION_DIGITS,
  ): string {
    return formatDecimal(value, maxFractionDigits, true);
  }

  /** Keeps trailing zeros, so that a changing number keeps its length. */
  function formatFixedNumber(value: number, fractionDigits: number): string {
    return getNumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(roundToFractionDigits(value, fractionDigits));
  }

  /** Formats the initial text of an hours or count field. */
  function formatNumberInput(value: number): string {
    return formatDecimal(value, DEFAULT_FRACTION_DIGITS, false);
  }

  /** Gives one decimal below 10%. Only 0 shows as 0%, and nothing below 1 as 100%. */
  function formatPercent(fraction: number): string {
    const percentFormat = getNumberFormat(locale, {
      style: 'percent',
      maximumFractionDigits: 1,
    });
    if (fraction > 0 && fraction < MIN_DISPLAYED_FRACTION) {
      return `<${percentFormat.format(MIN_DISPLAYED_FRACTION)}`;
    }
    if (fraction > MAX_INCOMPLETE_FRACTION && fraction < 1) {
      return percentFormat.format(MAX_INCOMPLETE_FRACTION);
    }
    return percentFormat.format(
      roundToFractionDigits(fraction, fraction < 0.1 ? 3 : 2),
    );
  }

  /** Reads the separators from a formatted sample, since iOS has no `formatToParts`. */
  function getSeparators(): NumberSeparators {
    const separators = normalizeNumberText(formatNumber(12345.6)).replace(
      /\d/g,
      '',
    );
    if (separators.endsWith(ARABIC_DECIMAL_SEPARATOR)) {
      // These countries write 1,234.5 with a Latin keypad.
      return { groupSeparator: ',', decimalSeparator: '.' };
    }
    return {
      groupSeparator: separators.charAt(0),
      decimalSeparator: separators.endsWith(',') ? ',' : '.',
    };
  }

  return {
    formatNumber,
    formatFixedNumber,
    formatNumberInput,
    formatPercent,
    getSeparators,
  };
}
