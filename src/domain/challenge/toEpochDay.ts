import type { LocalDate } from '../dates/LocalDate';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: LocalDate): number {
  // A date without a time parses as UTC, so the device's time zone has no effect.
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}
