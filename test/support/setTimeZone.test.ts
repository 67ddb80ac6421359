import { setTimeZone } from './setTimeZone';

const NOON_UTC = '2027-01-09T12:00:00Z';

it.each([
  ['America/New_York', 7],
  ['Pacific/Kiritimati', 2],
  ['Pacific/Pago_Pago', 1],
])('reads noon UTC in %s as hour %d', (timeZone, expectedHour) => {
  setTimeZone(timeZone);

  expect(new Date(NOON_UTC).getHours()).toBe(expectedHour);
});

it('starts each test in Europe/Berlin', () => {
  expect(new Date(NOON_UTC).getHours()).toBe(13);
});
