import type { Calculation } from '../calculation/Calculation';
import { getEffectiveTime } from './getEffectiveTime';
import { sumMinutes } from './sumMinutes';
import { isInRange, type TimeRange } from './TimeRange';

/** Sums the entries skipped within `range`, or at any time. A recurring price counts one payment. */
export function sumSkippedMinutes(
  calculations: readonly Calculation[],
  range?: TimeRange,
): number {
  return sumMinutes(
    calculations.filter(
      calculation =>
        calculation.decision === 'skipped' &&
        (!range || isInRange(getEffectiveTime(calculation), range)),
    ),
  );
}
