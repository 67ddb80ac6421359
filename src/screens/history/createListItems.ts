import type { Calculation } from '../../domain/calculation/Calculation';
import type { LocalDate } from '../../domain/dates/LocalDate';
import type { DayGroup } from '../../domain/history/groupByDay';
import { filterSpending } from '../../domain/stats/filterSpending';
import { sumMinutes } from '../../domain/stats/sumMinutes';

/** More rows than this would push the banner off the first screen. */
const MAX_ROW_COUNT_ABOVE_AD = 4;

export type HistoryListItem =
  | { type: 'dayHeader'; key: string; date: LocalDate; spentMinutes: number }
  | {
      type: 'entry';
      key: string;
      calculation: Calculation;
      isFirst: boolean;
      isLast: boolean;
    }
  | { type: 'ad'; key: string };

function createDayItems({ date, calculations }: DayGroup): HistoryListItem[] {
  return [
    {
      type: 'dayHeader',
      key: date,
      date,
      spentMinutes: sumMinutes(filterSpending(calculations)),
    },
    ...calculations.map((calculation, index): HistoryListItem => ({
      type: 'entry',
      key: calculation.id,
      calculation,
      isFirst: index === 0,
      isLast: index === calculations.length - 1,
    })),
  ];
}

/** The ad follows the first day, or precedes it when that day is long. */
export function createListItems(
  dayGroups: DayGroup[],
  hasAd: boolean,
): HistoryListItem[] {
  const sections = dayGroups.map(createDayItems);
  const [firstGroup] = dayGroups;
  if (hasAd && firstGroup) {
    const adIndex =
      firstGroup.calculations.length > MAX_ROW_COUNT_ABOVE_AD ? 0 : 1;
    sections.splice(adIndex, 0, [{ type: 'ad', key: 'ad' }]);
  }
  return sections.flat();
}
