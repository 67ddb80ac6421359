import type { WorkSchedule } from '../profile/Profile';
import { getMinutesPerUnit } from '../workTime/WorkTime';
import { hasSameDisplay } from './hasSameDisplay';

/** One decade in steps of about 12%, in tenths: 1, 1.1, 1.2 and so on up to 9. */
const DECADE_TENTHS = [
  10, 11, 12, 14, 15, 18, 20, 22, 25, 28, 30, 35, 40, 45, 50, 55, 60, 70, 80,
  90,
];

/** Displays as "under a minute". */
const SUB_MINUTE_VALUE = 0.4;

/** Returns the readable multiples of `unitMinutes` that are below `limitMinutes`. */
function listMultiples(unitMinutes: number, limitMinutes: number): number[] {
  const multiples: number[] = [];
  for (let decade = unitMinutes; decade < limitMinutes; decade *= 10) {
    multiples.push(...DECADE_TENTHS.map(tenths => (decade * tenths) / 10));
  }
  return multiples.filter(minutes => minutes < limitMinutes);
}

/**
 * Returns ascending durations, up to at least `limitMinutes`, that are round
 * numbers in their display unit. No two of them display the same.
 */
export function listReadableMinutes(
  limitMinutes: number,
  workSchedule: WorkSchedule,
): number[] {
  const { minutes, hours, workdays, years } = getMinutesPerUnit(workSchedule);
  const durations = [
    SUB_MINUTE_VALUE,
    ...listMultiples(minutes, hours).map(Math.round),
    ...listMultiples(hours, workdays),
    ...listMultiples(workdays, years),
    ...listMultiples(years, limitMinutes),
  ];
  return durations.filter((duration, index) => {
    const previousDuration = durations[index - 1];
    return (
      previousDuration === undefined ||
      !hasSameDisplay(duration, previousDuration, workSchedule)
    );
  });
}
