import { roundToFractionDigits } from '../amount/roundToFractionDigits';
import { WEEKS_PER_YEAR } from '../profile/calculateHourlyRate';
import type { WorkSchedule } from '../profile/Profile';
import { MINUTES_PER_HOUR } from './calculateWorkMinutes';

export const WORK_TIME_UNITS = [
  'minutes',
  'hours',
  'workdays',
  'years',
] as const;
export type WorkTimeUnit = (typeof WORK_TIME_UNITS)[number];

/** A duration rounded for display. Zero minutes reads as "under a minute". */
export interface WorkTime {
  unit: WorkTimeUnit;
  value: number;
}

export function getMinutesPerUnit({
  weeklyHours,
  hoursPerDay,
}: WorkSchedule): Record<WorkTimeUnit, number> {
  return {
    minutes: 1,
    hours: MINUTES_PER_HOUR,
    workdays: hoursPerDay * MINUTES_PER_HOUR,
    years: weeklyHours * WEEKS_PER_YEAR * MINUTES_PER_HOUR,
  };
}

/** Rounds before it chooses the unit, so 59.7 minutes is 1 hour and never 60 minutes. */
export function toWorkTime(
  workMinutes: number,
  schedule: WorkSchedule,
): WorkTime {
  const minutesPerUnit = getMinutesPerUnit(schedule);

  const minutes = Math.round(workMinutes);
  if (minutes < minutesPerUnit.hours) {
    return { unit: 'minutes', value: minutes };
  }
  const hours = roundToFractionDigits(workMinutes / minutesPerUnit.hours, 1);
  if (hours < schedule.hoursPerDay) {
    return { unit: 'hours', value: hours };
  }
  const workdays = roundToFractionDigits(
    workMinutes / minutesPerUnit.workdays,
    1,
  );
  if (workdays < minutesPerUnit.years / minutesPerUnit.workdays) {
    return { unit: 'workdays', value: workdays };
  }
  return {
    unit: 'years',
    value: roundToFractionDigits(workMinutes / minutesPerUnit.years, 1),
  };
}
