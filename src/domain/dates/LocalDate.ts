import moment from 'moment';

/** A calendar date in the device's time zone, as `YYYY-MM-DD` in Latin digits. */
export type LocalDate = string;

/** An instant in UTC, as `Date.prototype.toISOString` returns it. Timestamps sort as strings. */
export type Timestamp = string;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function toLocalDate(time: Date | Timestamp): LocalDate {
  return moment(new Date(time)).format(LOCAL_DATE_FORMAT);
}

/** Returns the first instant of `date` in the device's time zone. */
export function getStartOfDay(date: LocalDate): Date {
  return moment(date, LOCAL_DATE_FORMAT).toDate();
}

// Calendar arithmetic runs in UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function getMillisecondsUntilMidnight(now: Date): number {
  return getStartOfDay(addDays(toLocalDate(now), 1)).getTime() - now.getTime();
}
