import { calculateYearlyMinutes } from './calculateYearlyMinutes';

describe('calculateYearlyMinutes', () => {
  it.each([
    ['daily', 3650],
    ['weekly', 520],
    ['monthly', 120],
    ['yearly', 10],
    ['once', undefined],
  ] as const)(
    'turns 10 minutes paid %s into %s a year',
    (recurrence, expectedMinutes) => {
      expect(calculateYearlyMinutes({ minutes: 10, recurrence })).toBe(
        expectedMinutes,
      );
    },
  );
});
