import { getDefaultWeeklyHours } from './getDefaultWeeklyHours';

it.each([
  ['fullTime', 35],
  ['partTime', 20],
  ['freelance', 40],
  ['civilService', 37],
])('defaults %s to %d hours in a 35-hour country', (contractType, expected) => {
  expect(getDefaultWeeklyHours(contractType, { fullTimeWeeklyHours: 35 })).toBe(
    expected,
  );
});

it('defaults fullTime to 40 hours in an unknown country', () => {
  expect(getDefaultWeeklyHours('fullTime', undefined)).toBe(40);
});
