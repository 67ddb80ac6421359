import { z } from 'zod';
import { getMaxFractionDigits } from '../data/currencies';
import {
  MAX_AMOUNT,
  parseAmount,
  type AmountParseResult,
} from '../domain/amount/parseAmount';
import { parseDecimal } from '../domain/amount/parseDecimal';
import { parseHours } from '../domain/amount/parseHours';
import type { Formatter } from './createFormatter';
import { getAmountRules } from './getAmountRules';

const MAX_NAME_LENGTH = 80;
const COUNT_RANGE = { min: 1, max: 1_000_000 };
const EXAMPLE_AMOUNT = 1234.5;
const EXAMPLE_HOURS = 7.5;
/** Embeddings, overrides and isolates would reorder the text that follows a name. */
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;

interface Range {
  min: number;
  max: number;
}

function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function getAmountErrorMessage(
  { t, formatAmountInput }: Formatter,
  currency: string,
  error: Exclude<AmountParseResult, { status: 'valid' }>,
): string {
  switch (error.status) {
    case 'ambiguous':
      return t('validation.amount.ambiguous', {
        grouped: formatAmountInput(error.groupedValue, currency),
        decimal: formatAmountInput(error.decimalValue, currency),
      });
    case 'tooLarge':
      return t('validation.amount.tooLarge', { max: MAX_AMOUNT });
    case 'tooManyDecimals':
      return t('validation.amount.tooManyDecimals', {
        max: getMaxFractionDigits(currency),
      });
    case 'otherCurrency':
      return t('validation.amount.otherCurrency', { currency });
    case 'malformedGrouping':
      return t('validation.amount.malformedGrouping', {
        example: formatAmountInput(EXAMPLE_AMOUNT, currency),
      });
    default:
      return t(`validation.amount.${error.status}`);
  }
}

export function createAmountSchema(formatter: Formatter, currency: string) {
  const rules = getAmountRules(formatter, currency);
  return z.string().transform((text, context) => {
    const result = parseAmount(text, rules);
    return result.status === 'valid'
      ? result.value
      : rejectInput(
          context,
          getAmountErrorMessage(formatter, currency, result),
        );
  });
}

/** Outputs `undefined` for an empty field and for 0. */
export function createOptionalAmountSchema(
  formatter: Formatter,
  currency: string,
) {
  const rules = getAmountRules(formatter, currency);
  return z
    .string()
    .transform(text => {
      const { status } = parseAmount(text, rules);
      return status === 'empty' || status === 'zero' ? undefined : text;
    })
    .pipe(createAmountSchema(formatter, currency).optional());
}

export function createHoursSchema(
  { t, getSeparators }: Formatter,
  range: Range,
) {
  return z.string().transform((text, context) => {
    const result = parseHours(text, getSeparators());
    if (result.status === 'valid' && isInRange(result.value, range)) {
      return result.value;
    }
    const isRangeError = ['valid', 'empty', 'negative'].includes(result.status);
    return rejectInput(
      context,
      isRangeError
        ? t('validation.hours.range', { ...range })
        : t('validation.hours.format', { example: EXAMPLE_HOURS }),
    );
  });
}

/** Outputs a positive whole number, or `undefined` for an empty field. */
export function createOptionalCountSchema({ t, getSeparators }: Formatter) {
  return z.string().transform((text, context) => {
    const result = parseDecimal(text, {
      ...getSeparators(),
      maxFractionDigits: 0,
    });
    if (result.status === 'empty') {
      return undefined;
    }
    return result.status === 'valid' && isInRange(result.value, COUNT_RANGE)
      ? result.value
      : rejectInput(context, t('validation.wholeNumber', COUNT_RANGE));
  });
}

/** Outputs one trimmed line, which may be empty. The length is counted in code points. */
export function createNameSchema({ t }: Formatter) {
  return z
    .string()
    .transform(text =>
      text
        .replace(BIDI_CONTROL_PATTERN, '')
        .replace(/[\p{Cc}\s]+/gu, ' ')
        .trim(),
    )
    .refine(
      name => [...name].length <= MAX_NAME_LENGTH,
      t('validation.nameTooLong', { max: MAX_NAME_LENGTH }),
    );
}
