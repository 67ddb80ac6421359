import type { ShockPhrase } from './ShockPhrase';

const SIGNIFICANT_DIGITS = 3;

interface PhraseFigures {
  minutes: number;
  /** The price divided by the monthly salary. */
  payShare: number;
}

// Reference durations are approximate, so 36,412 heartbeats would be false precision.
function roundCount(count: number): number {
  return Number(Math.round(count).toPrecision(SIGNIFICANT_DIGITS));
}

/** Returns the value of `{{count}}`, or `undefined` if `phrase` counts nothing. */
export function calculatePhraseCount(
  phrase: ShockPhrase,
  { minutes, payShare }: PhraseFigures,
): number | undefined {
  switch (phrase.comparison) {
    case 'multiple':
      return roundCount(minutes / phrase.referenceMinutes);
    case 'payMonths':
      return roundCount(payShare);
    default:
      return undefined;
  }
}
