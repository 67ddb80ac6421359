import { normalizeNumberText } from './normalizeNumberText';

/** A locale's separators, as `normalizeNumberText` maps them. */
export interface NumberSeparators {
  decimalSeparator: '.' | ',';
  groupSeparator: string;
}

export interface DecimalRules extends NumberSeparators {
  maxFractionDigits: number;
}

export type DecimalParseResult =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number }
  | {
      status:
        | 'empty'
        | 'negative'
        | 'exponent'
        | 'letters'
        | 'malformedGrouping'
        | 'tooManyDecimals';
    };

const GROUP_SIZE = 3;
export const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** No grouping, groups of three (1,234,567), and Indian grouping (12,34,567). */
const INTEGER_PATTERNS = [
  /^\d*$/,
  /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$/,
  /^[1-9]\d?([, ])(\d{2}\1)+\d{3}$/,
];

function removeGrouping(text: string): string {
  return text.replace(/\D/g, '');
}

function parseParts(
  integerPart: string,
  fractionPart: string,
  rules: DecimalRules,
): DecimalParseResult {
  if (
    !INTEGER_PATTERNS.some(pattern => pattern.test(integerPart)) ||
    /\D/.test(fractionPart)
  ) {
    return { status: 'malformedGrouping' };
  }
  if (fractionPart.length > rules.maxFractionDigits) {
    return { status: 'tooManyDecimals' };
  }
  return {
    status: 'valid',
    value: Number(`${removeGrouping(integerPart)}.${fractionPart}`),
  };
}

/** Classifies the last `.` or `,` of a number, given the text on either side of it. */
function classifySeparator(
  head: string,
  separator: string,
  tail: string,
  rules: DecimalRules,
): 'decimal' | 'group' | 'ambiguous' {
  if (head.includes(separator)) {
    return 'group';
  }
  if (!/^\d{3}$/.test(tail) || !/^[1-9]\d*$/.test(head)) {
    return 'decimal';
  }
  const acceptsThreeDecimals = rules.maxFractionDigits >= GROUP_SIZE;
  if (separator === rules.groupSeparator && !acceptsThreeDecimals) {
    return 'group';
  }
  if (
    separator === rules.decimalSeparator &&
    (acceptsThreeDecimals || head.length > GROUP_SIZE)
  ) {
    return 'decimal';
  }
  return 'ambiguous';
}

function parseDigitsAndSeparators(
  text: string,
  rules: DecimalRules,
): DecimalParseResult {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (separatorIndex === -1) {
    return parseParts(text, '', rules);
  }
  const head = text.slice(0, separatorIndex);
  const tail = text.slice(separatorIndex + 1);
  switch (classifySeparator(head, text.charAt(separatorIndex), tail, rules)) {
    case 'decimal':
      return parseParts(head, tail, rules);
    case 'group':
      return parseParts(text, '', rules);
    case 'ambiguous':
      return {
        status: 'ambiguous',
        groupedValue: Number(head + tail),
        decimalValue: Number(`${head}.${tail}`),
      };
  }
}

/** Parses a non-negative number. Both `.` and `,` can be decimal, since the keypad follows the phone. */
export function parseDecimal(
  text: string,
  rules: DecimalRules,
): DecimalParseResult {
  const numberText = normalizeNumberText(text).replaceAll(
    ARABIC_DECIMAL_SEPARATOR,
    rules.decimalSeparator,
  );
  if (/^[.,]?$/.test(numberText)) {
    return { status: 'empty' };
  }
  if (/^-|-$/.test(numberText)) {
    return { status: 'negative' };
  }
  if (/^[\d.,]+e[+-]?\d+$/i.test(numberText)) {
    return { status: 'exponent' };
  }
  if (/[^\d., ]/.test(numberText)) {
    return { status: 'letters' };
  }
  return parseDigitsAndSeparators(numberText, rules);
}
