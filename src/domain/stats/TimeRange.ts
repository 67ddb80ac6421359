import moment from 'moment';
import {
  addDays,
  getStartOfDay,
  type LocalDate,
  type Timestamp,
} from '../dates/LocalDate';

/** `start` is inclusive and `end` exclusive. Testing an entry against it parses no date. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

export function isInRange(timestamp: Timestamp, range: TimeRange): boolean {
  return timestamp >= range.start && timestamp < range.end;
}

/** Returns the range of the local days from `firstDate` to `lastDate`, both included. */
export function getDateRange(
  firstDate: LocalDate,
  lastDate: LocalDate,
): TimeRange {
  return {
    start: getStartOfDay(firstDate).toISOString(),
    end: getStartOfDay(addDays(lastDate, 1)).toISOString(),
  };
}

/** Returns the range of the local calendar month that contains `date`. */
export function getMonthRange(date: LocalDate): TimeRange {
  return {
    start: moment(date).startOf('month').toISOString(),
    end: moment(date).add(1, 'month').startOf('month').toISOString(),
  };
}
