import moment from 'moment';
import type { Calculation } from '../calculation/Calculation';
import type { Category } from '../Category';
import { addDays, type LocalDate } from '../dates/LocalDate';
import { filterSpending } from './filterSpending';
import { sumByCategory } from './sumByCategory';
import { sumMinutes } from './sumMinutes';
import { getDateRange, getMonthRange } from './TimeRange';

const DAYS_PER_WEEK = 7;
const PAST_WEEK_COUNT = 11;

export interface SpendingTotal {
  minutes: number;
  purchasedMinutes: number;
  undecidedMinutes: number;
  entryCount: number;
  /** 0 when `entryCount` is 0. */
  averageMinutes: number;
}

export interface WeekTotal extends SpendingTotal {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface Stats {
  currentWeek: WeekTotal;
  /** The minutes spent last week, up to and including today's weekday. */
  previousWeekToDateMinutes: number;
  currentMonth: SpendingTotal;
  /** The month's largest category, among the entries that have one. */
  topCategory?: Category;
  /** Twelve weeks, oldest first. The last is `currentWeek`. */
  weeks: WeekTotal[];
  allWeeks: SpendingTotal;
}

function sumSpending(spending: Calculation[]): SpendingTotal {
  const minutes = sumMinutes(spending);
  return {
    minutes,
    purchasedMinutes: sumMinutes(
      spending.filter(({ decision }) => decision === 'purchased'),
    ),
    undecidedMinutes: sumMinutes(
      spending.filter(({ decision }) => decision === 'undecided'),
    ),
    entryCount: spending.length,
    averageMinutes: spending.length > 0 ? minutes / spending.length : 0,
  };
}

function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const elapsedDayCount =
    (moment.utc(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -elapsedDayCount);
}

function sumWeek(calculations: Calculation[], firstDate: LocalDate): WeekTotal {
  const lastDate = addDays(firstDate, DAYS_PER_WEEK - 1);
  const spending = filterSpending(
    calculations,
    getDateRange(firstDate, lastDate),
  );
  return { firstDate, lastDate, ...sumSpending(spending) };
}

/** `firstWeekday` is 0 for Sunday. */
export function calculateStats(
  calculations: readonly Calculation[],
  today: LocalDate,
  firstWeekday: number,
): Stats {
  const currentWeekStart = getWeekStart(today, firstWeekday);
  const oldestWeekStart = addDays(
    currentWeekStart,
    -PAST_WEEK_COUNT * DAYS_PER_WEEK,
  );
  const recentSpending = filterSpending(
    calculations,
    getDateRange(oldestWeekStart, addDays(currentWeekStart, DAYS_PER_WEEK - 1)),
  );
  const pastWeeks = Array.from({ length: PAST_WEEK_COUNT }, (_, weekIndex) =>
    sumWeek(
      recentSpending,
      addDays(oldestWeekStart, weekIndex * DAYS_PER_WEEK),
    ),
  );
  const currentWeek = sumWeek(recentSpending, currentWeekStart);
  const previousWeekToDate = getDateRange(
    addDays(currentWeekStart, -DAYS_PER_WEEK),
    addDays(today, -DAYS_PER_WEEK),
  );
  const monthSpending = filterSpending(calculations, getMonthRange(today));

  return {
    currentWeek,
    previousWeekToDateMinutes: sumMinutes(
      filterSpending(recentSpending, previousWeekToDate),
    ),
    currentMonth: sumSpending(monthSpending),
    topCategory: sumByCategory(
      monthSpending.filter(({ category }) => category),
    )[0]?.category,
    weeks: [...pastWeeks, currentWeek],
    allWeeks: sumSpending(recentSpending),
  };
}
