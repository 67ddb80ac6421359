import type { Calculation } from './Calculation';

const PAYMENTS_PER_YEAR = { daily: 365, weekly: 52, monthly: 12, yearly: 1 };

/** Returns the work minutes of one year of payments, or `undefined` for a price paid once. */
export function calculateYearlyMinutes({
  minutes,
  recurrence,
}: Pick<Calculation, 'minutes' | 'recurrence'>): number | undefined {
  return recurrence === 'once'
    ? undefined
    : minutes * PAYMENTS_PER_YEAR[recurrence];
}
