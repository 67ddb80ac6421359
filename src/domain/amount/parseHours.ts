import { MINUTES_PER_HOUR } from '../workTime/calculateWorkMinutes';
import { normalizeNumberText } from './normalizeNumberText';
import {
  parseDecimal,
  type DecimalParseResult,
  type NumberSeparators,
} from './parseDecimal';
import { roundToFractionDigits } from './roundToFractionDigits';

const MAX_FRACTION_DIGITS = 2;
const HOURS_AND_MINUTES_PATTERN = /^(\d+) ?[:h] ?([0-5]\d)(?: ?min)?$/i;

/** Parses decimal hours ("37,5", "37.5 h") or hours and minutes ("37:30", "37h30"). */
export function parseHours(
  text: string,
  separators: NumberSeparators,
): DecimalParseResult {
  const hoursText = normalizeNumberText(text);
  const match = hoursText.match(HOURS_AND_MINUTES_PATTERN);
  if (match) {
    const hours = Number(match[1]) + Number(match[2]) / MINUTES_PER_HOUR;
    return {
      status: 'valid',
      value: roundToFractionDigits(hours, MAX_FRACTION_DIGITS),
    };
  }
  return parseDecimal(hoursText.replace(/h$/i, ''), {
    ...separators,
    maxFractionDigits: MAX_FRACTION_DIGITS,
  });
}
