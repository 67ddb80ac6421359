import type { Calculation } from '../calculation/Calculation';
import { getEffectiveTime } from './getEffectiveTime';
import { isSpending } from './isSpending';
import { isInRange, type TimeRange } from './TimeRange';

/** Returns the entries that count as spent within `range`, or at any time. */
export function filterSpending(
  calculations: readonly Calculation[],
  range?: TimeRange,
): Calculation[] {
  return calculations.filter(
    calculation =>
      isSpending(calculation) &&
      (!range || isInRange(getEffectiveTime(calculation), range)),
  );
}
