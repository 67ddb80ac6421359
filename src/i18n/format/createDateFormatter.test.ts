import { setTimeZone } from '../../../test/support/setTimeZone';
import { createFormatter } from '../createFormatter';

const formatter = createFormatter('en', 'DE');

it.each([
  ['dayMonth', '9 Jan'],
  ['dayMonthYear', '9 Jan 2027'],
  ['weekdayDayMonth', 'Saturday 9 January'],
  ['narrowWeekday', 'S'],
])('formats the %s style as %s', (style, expected) => {
  expect(formatter.formatDate('2027-01-09', style)).toBe(expected);
});

it.each([
  ['en', 'US', 'Jan 5, 2027'],
  ['ja', 'JP', '2027年1月5日'],
  ['ar', 'SA', '٥ يناير ٢٠٢٧'],
])('formats a Gregorian date for %s in %s', (language, country, expected) => {
  expect(
    createFormatter(language, country).formatDate('2027-01-05', 'dayMonthYear'),
  ).toBe(expected);
});

it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'keeps the calendar date in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(formatter.formatDate('2027-01-05', 'dayMonth')).toBe('5 Jan');
  },
);

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-05', '5 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s relative to 2027-01-09 as %s', (date, expected) => {
  expect(formatter.formatRelativeDate(date, '2027-01-09')).toBe(expected);
});

it('formats the time in the new zone after the device changes zone', () => {
  formatter.formatTime('2027-01-09T13:05:00.000Z');
  setTimeZone('Asia/Tokyo');

  expect(formatter.formatTime('2027-01-09T13:05:00.000Z')).toBe('22:05');
});

it('formats a year without grouping', () => {
  expect(createFormatter('ar', 'EG').formatYear(2027)).toBe('٢٠٢٧');
});

it.each([
  [25_509_000, '07:05:09'],
  [1, '00:00:01'],
  [-500, '00:00:00'],
  [88_200_000, '24:30:00'],
])('formats a countdown of %d ms as %s', (milliseconds, expected) => {
  expect(formatter.formatCountdown(milliseconds)).toBe(expected);
});
