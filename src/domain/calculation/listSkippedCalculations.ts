import { getEffectiveTime } from '../stats/getEffectiveTime';
import type { Calculation } from './Calculation';

/** The entry that was skipped last comes first. */
export function listSkippedCalculations(
  calculations: Calculation[],
): Calculation[] {
  return calculations
    .filter(({ decision }) => decision === 'skipped')
    .sort(
      (first, second) =>
        Date.parse(getEffectiveTime(second)) -
        Date.parse(getEffectiveTime(first)),
    );
}
