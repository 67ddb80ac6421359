import {
  countDaysBetween,
  toLocalDate,
  type LocalDate,
} from '../dates/LocalDate';
import {
  MONTHS_PER_YEAR,
  WEEKS_PER_YEAR,
} from '../profile/calculateHourlyRate';
import { getMinutesPerUnit } from '../workTime/WorkTime';
import type { Calculation } from './Calculation';

export const WAIT_DAY_COUNTS = [1, 3, 7, 30] as const;

export type DeferredCalculation = Calculation &
  Required<Pick<Calculation, 'decidedAt' | 'deferredUntil'>>;

export function isDeferred(
  calculation: Calculation,
): calculation is DeferredCalculation {
  return (
    calculation.decision === 'deferred' &&
    calculation.decidedAt !== undefined &&
    calculation.deferredUntil !== undefined
  );
}

/** The wait grows at one workday, one working week and one working month. */
export function getDefaultWaitDayCount({
  minutes,
  profileSnapshot,
}: Calculation): (typeof WAIT_DAY_COUNTS)[number] {
  const minutesPerUnit = getMinutesPerUnit(profileSnapshot);
  if (minutes < minutesPerUnit.workdays) {
    return 1;
  }
  if (minutes < minutesPerUnit.years / WEEKS_PER_YEAR) {
    return 3;
  }
  return minutes < minutesPerUnit.years / MONTHS_PER_YEAR ? 7 : 30;
}

/** Counts the calendar days from the start of the wait to `endDate`. */
export function countWaitDays(
  { decidedAt }: DeferredCalculation,
  endDate: LocalDate,
): number {
  return countDaysBetween(toLocalDate(decidedAt), endDate);
}

export function isDecisionDue(
  { deferredUntil }: DeferredCalculation,
  today: LocalDate,
): boolean {
  return deferredUntil <= today;
}

/** The entry whose wait ends first comes first. */
export function listDeferredCalculations(
  calculations: Calculation[],
): DeferredCalculation[] {
  return calculations
    .filter(isDeferred)
    .sort(
      (first, second) =>
        Date.parse(first.deferredUntil) - Date.parse(second.deferredUntil),
    );
}
