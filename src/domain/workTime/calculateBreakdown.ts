import { roundToFractionDigits } from '../amount/roundToFractionDigits';
import type { WorkSchedule } from '../profile/Profile';
import { getMinutesPerUnit, WORK_TIME_UNITS, type WorkTime } from './WorkTime';

const MIN_DISPLAYED_VALUE = 0.001;

interface BreakdownFigure extends WorkTime {
  /** True when the exact value would round to 0, so `value` reads as "less than". */
  isUpperBound: boolean;
}

function selectFractionDigits(value: number): number {
  if (value >= 0.1) {
    return 1;
  }
  return value >= 0.01 ? 2 : 3;
}

/** Returns `minutes` in each of the four units, rounded for display. */
export function calculateBreakdown(
  minutes: number,
  schedule: WorkSchedule,
): BreakdownFigure[] {
  const minutesPerUnit = getMinutesPerUnit(schedule);
  return WORK_TIME_UNITS.map(unit => {
    const exactValue = minutes / minutesPerUnit[unit];
    const fractionDigits =
      unit === 'minutes' && exactValue >= 1
        ? 0
        : selectFractionDigits(exactValue);
    const value = roundToFractionDigits(exactValue, fractionDigits);
    return {
      unit,
      value: Math.max(value, MIN_DISPLAYED_VALUE),
      isUpperBound: value === 0,
    };
  });
}
