import { calculateBreakdown } from './calculateBreakdown';

const FULL_TIME = { weeklyHours: 40, hoursPerDay: 8 };

it('returns 520 minutes in minutes, hours, workdays and years', () => {
  expect(calculateBreakdown(520, FULL_TIME).map(({ value }) => value)).toEqual([
    520, 8.7, 1.1, 0.004,
  ]);
});

it('returns an upper bound for a value that rounds to 0', () => {
  expect(calculateBreakdown(12, FULL_TIME).at(-1)).toEqual({
    unit: 'years',
    value: 0.001,
    isUpperBound: true,
  });
});
