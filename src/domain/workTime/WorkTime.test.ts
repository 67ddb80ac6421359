import { toWorkTime } from './WorkTime';

const FULL_TIME = { weeklyHours: 40, hoursPerDay: 8 };

it.each([
  [0.4, 0, 'minutes'],
  [12.1, 12, 'minutes'],
  [59.4, 59, 'minutes'],
  [260, 4.3, 'hours'],
  [520, 1.1, 'workdays'],
  [124_000, 258.3, 'workdays'],
  [721_067, 5.8, 'years'],
])('displays %d minutes as %d %s', (minutes, value, unit) => {
  expect(toWorkTime(minutes, FULL_TIME)).toEqual({ unit, value });
});

it.each([
  [59.7, 'hours'],
  [479, 'workdays'],
  [124_790, 'years'],
])('rounds %d minutes up into %s', (minutes, unit) => {
  expect(toWorkTime(minutes, FULL_TIME)).toEqual({ unit, value: 1 });
});

it('measures a workday in hoursPerDay', () => {
  expect(toWorkTime(480, { weeklyHours: 20, hoursPerDay: 4 })).toEqual({
    unit: 'workdays',
    value: 2,
  });
});

it('measures a year in 52 times weeklyHours', () => {
  expect(toWorkTime(124_800, { weeklyHours: 20, hoursPerDay: 8 })).toEqual({
    unit: 'years',
    value: 2,
  });
});
