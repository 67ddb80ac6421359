import moment from 'moment';
import { countDaysBetween, type LocalDate } from '../dates/LocalDate';
import type { RateCache } from './ExchangeRates';

const MAX_FRESH_RATE_AGE_DAYS = 7;
const REFRESH_INTERVAL_HOURS = 24;

/** Staleness follows the date of the rates, not the time of the download. */
export function isRateStale(rateDate: LocalDate, date: LocalDate): boolean {
  return countDaysBetween(rateDate, date) > MAX_FRESH_RATE_AGE_DAYS;
}

export function isRateRefreshDue(
  rateCache: RateCache | null,
  now: Date,
): boolean {
  if (!rateCache) {
    return true;
  }
  const ageHours = moment(now).diff(rateCache.fetchedAt, 'hours', true);
  return ageHours < 0 || ageHours > REFRESH_INTERVAL_HOURS;
}
