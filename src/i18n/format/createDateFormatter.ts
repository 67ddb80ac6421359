import type { TFunction } from 'i18next';
import moment from 'moment';
import {
  addDays,
  type LocalDate,
  type Timestamp,
} from '../../domain/dates/LocalDate';
import { getDateTimeFormat, getNumberFormat } from './intlCache';

const DATE_STYLES = {
  /** 5 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 5 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Saturday 9 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** S */
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function createDateFormatter(locale: string, t: TFunction) {
  // A cached format keeps the time zone that it was built in. Formatting wall-clock values as UTC
  // stays correct after the device changes zone.
  function formatUtc(
    time: moment.Moment,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return getDateTimeFormat(locale, { ...options, timeZone: 'UTC' }).format(
      time.toDate(),
    );
  }

  function formatDate(
    date: LocalDate,
    style: keyof typeof DATE_STYLES,
  ): string {
    return formatUtc(moment.utc(date), DATE_STYLES[style]);
  }

  /** Returns "Today", "Yesterday" or the date, with its year when that differs from `today`'s. */
  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    if (date === today) {
      return t('common.today');
    }
    if (date === addDays(today, -1)) {
      return t('common.yesterday');
    }
    const isSameYear = moment.utc(date).year() === moment.utc(today).year();
    return formatDate(date, isSameYear ? 'dayMonth' : 'dayMonthYear');
  }

  function formatTime(timestamp: Timestamp): string {
    const keepLocalTime = true;
    return formatUtc(moment(timestamp).utc(keepLocalTime), {
      hour: 'numeric',
      minute: '2-digit',
    });
  }

  function formatYear(year: number): string {
    return getNumberFormat(locale, { useGrouping: false }).format(year);
  }

  /** Returns "07:05:09". Rounds up, so that 00:00:00 shows only when no time remains. */
  function formatCountdown(milliseconds: number): string {
    const duration = moment.duration(
      Math.max(0, Math.ceil(milliseconds / 1000)),
      'seconds',
    );
    const twoDigitFormat = getNumberFormat(locale, { minimumIntegerDigits: 2 });
    return [
      Math.floor(duration.asHours()),
      duration.minutes(),
      duration.seconds(),
    ]
      .map(value => twoDigitFormat.format(value))
      .join(':');
  }

  return {
    formatDate,
    formatRelativeDate,
    formatTime,
    formatYear,
    formatCountdown,
  };
}
