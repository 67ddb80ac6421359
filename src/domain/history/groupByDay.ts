import type { Calculation } from '../calculation/Calculation';
import {
  getStartOfDay,
  toLocalDate,
  type LocalDate,
  type Timestamp,
} from '../dates/LocalDate';

export interface DayGroup {
  date: LocalDate;
  startTime: Timestamp;
  calculations: Calculation[];
}

/**
 * Groups the entries that match by the local date of `createdAt`. `calculations` must be sorted
 * newest first. It stops after `maxDayCount` complete days and does not read the rest.
 */
export function groupByDay(
  calculations: readonly Calculation[],
  isMatch: (calculation: Calculation) => boolean,
  maxDayCount: number,
): { dayGroups: DayGroup[]; hasMore: boolean } {
  const dayGroups: DayGroup[] = [];

  for (const calculation of calculations) {
    if (!isMatch(calculation)) {
      continue;
    }
    const lastGroup = dayGroups.at(-1);
    if (lastGroup && calculation.createdAt >= lastGroup.startTime) {
      lastGroup.calculations.push(calculation);
    } else if (dayGroups.length === maxDayCount) {
      return { dayGroups, hasMore: true };
    } else {
      const date = toLocalDate(calculation.createdAt);
      dayGroups.push({
        date,
        startTime: getStartOfDay(date).toISOString(),
        calculations: [calculation],
      });
    }
  }
  return { dayGroups, hasMore: false };
}
