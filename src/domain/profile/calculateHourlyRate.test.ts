import {
  calculateDisposableHourlyRate,
  calculateHourlyRate,
  calculateMonthlySalary,
} from './calculateHourlyRate';

it('returns an hourly rate of 17.31 for 3000 per month at 40 weekly hours', () => {
  expect(
    calculateHourlyRate({ monthlySalary: 3000, weeklyHours: 40 }),
  ).toBeCloseTo(17.31);
});

it('returns a disposable hourly rate of 6.92 after fixed costs of 1800', () => {
  expect(
    calculateDisposableHourlyRate({
      monthlySalary: 3000,
      weeklyHours: 40,
      monthlyFixedCosts: 1800,
    }),
  ).toBeCloseTo(6.92);
});

it.each([
  [3000, 'month', 3000],
  [48_000, 'year', 4000],
  [15, 'hour', 1950],
])(
  'converts pay of %d per %s at 30 weekly hours to %d per month',
  (payAmount, payPeriod, expectedSalary) => {
    expect(
      calculateMonthlySalary({ payAmount, payPeriod, weeklyHours: 30 }),
    ).toBe(expectedSalary);
  },
);
