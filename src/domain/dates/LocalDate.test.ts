import { setTimeZone } from '../../../test/support/setTimeZone';
import { createFormatter } from '../../i18n/createFormatter';
import {
  addDays,
  countDaysBetween,
  getMillisecondsUntilMidnight,
  getStartOfDay,
  toLocalDate,
} from './LocalDate';

const MILLISECONDS_PER_HOUR = 3_600_000;

// New York changes its offset on 2026-03-08 and 2026-11-01. Kiritimati is UTC+14 and
// Pago Pago is UTC-11. In Santiago, 2026-09-06 starts at 01:00.
const TIME_ZONES = [
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
];

describe('toLocalDate', () => {
  it.each([
    ['America/New_York', '2026-03-08T00:30:00-05:00', '2026-03-08'],
    ['America/New_York', '2026-03-08T23:30:00-04:00', '2026-03-08'],
    ['America/New_York', '2026-11-01T00:30:00-04:00', '2026-11-01'],
    ['America/New_York', '2026-11-01T23:30:00-05:00', '2026-11-01'],
    ['Pacific/Kiritimati', '2026-12-31T09:59:59Z', '2026-12-31'],
    ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2027-01-01'],
    ['Pacific/Pago_Pago', '2027-01-01T10:59:59Z', '2026-12-31'],
    ['Pacific/Pago_Pago', '2027-01-01T11:00:00Z', '2027-01-01'],
    ['America/Santiago', '2026-09-06T03:59:59Z', '2026-09-05'],
    ['America/Santiago', '2026-09-06T04:00:00Z', '2026-09-06'],
  ])('in %s, maps %s to %s', (timeZone, time, expectedDate) => {
    setTimeZone(timeZone);

    expect(toLocalDate(new Date(time))).toBe(expectedDate);
  });

  it('reads a timestamp in the time zone of the device', () => {
    setTimeZone('Pacific/Kiritimati');

    expect(toLocalDate('2026-12-31T12:00:00.000Z')).toBe('2027-01-01');
  });

  it('keeps Latin digits after the app formats a date in Arabic', () => {
    createFormatter('ar', 'EG').formatDate('2027-01-09', 'dayMonthYear');

    expect(toLocalDate('2027-01-09T12:00:00.000Z')).toBe('2027-01-09');
  });
});

describe('getStartOfDay', () => {
  it.each([
    ['America/New_York', '2026-03-09', '2026-03-09T04:00:00.000Z'],
    ['America/New_York', '2026-11-02', '2026-11-02T05:00:00.000Z'],
    ['Pacific/Kiritimati', '2027-01-01', '2026-12-31T10:00:00.000Z'],
    ['Pacific/Pago_Pago', '2027-01-01', '2027-01-01T11:00:00.000Z'],
    ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00.000Z'],
  ])('in %s, starts %s at %s', (timeZone, date, expectedTimestamp) => {
    setTimeZone(timeZone);

    expect(getStartOfDay(date).toISOString()).toBe(expectedTimestamp);
  });
});

describe.each(TIME_ZONES)('calendar arithmetic in %s', timeZone => {
  const intervals = [
    { startDate: '2026-03-08', dayCount: 1, endDate: '2026-03-09' },
    { startDate: '2026-11-01', dayCount: 1, endDate: '2026-11-02' },
    { startDate: '2026-09-06', dayCount: 1, endDate: '2026-09-07' },
    { startDate: '2027-01-01', dayCount: -1, endDate: '2026-12-31' },
    { startDate: '2028-02-28', dayCount: 2, endDate: '2028-03-01' },
  ];

  beforeEach(() => setTimeZone(timeZone));

  it.each(intervals)(
    'adds $dayCount to $startDate to reach $endDate',
    ({ startDate, dayCount, endDate }) => {
      expect(addDays(startDate, dayCount)).toBe(endDate);
    },
  );

  it.each(intervals)(
    'counts $dayCount from $startDate to $endDate',
    ({ startDate, dayCount, endDate }) => {
      expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
    },
  );
});

describe('getMillisecondsUntilMidnight', () => {
  it.each([
    ['America/New_York', '2026-03-08T00:00:00-05:00', 23],
    ['America/New_York', '2026-11-01T00:00:00-04:00', 25],
    ['America/New_York', '2026-11-01T23:30:00-05:00', 0.5],
    ['Pacific/Kiritimati', '2027-01-01T00:00:00+14:00', 24],
    ['Pacific/Pago_Pago', '2026-12-31T18:00:00-11:00', 6],
    ['America/Santiago', '2026-09-05T23:30:00-04:00', 0.5],
    ['America/Santiago', '2026-09-06T01:00:00-03:00', 23],
  ])('in %s at %s, leaves %d hours', (timeZone, time, expectedHours) => {
    setTimeZone(timeZone);

    expect(getMillisecondsUntilMidnight(new Date(time))).toBe(
      expectedHours * MILLISECONDS_PER_HOUR,
    );
  });
});
