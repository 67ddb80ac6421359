import type { Profile, ProfileSnapshot } from './Profile';

export const WEEKS_PER_YEAR = 52;
export const MONTHS_PER_YEAR = 12;

type Earnings = Pick<
  ProfileSnapshot,
  'monthlySalary' | 'weeklyHours' | 'monthlyFixedCosts'
>;

function calculateMonthlyHours(weeklyHours: number): number {
  return (weeklyHours * WEEKS_PER_YEAR) / MONTHS_PER_YEAR;
}

export function calculateHourlyRate({
  monthlySalary,
  weeklyHours,
}: Earnings): number {
  return monthlySalary / calculateMonthlyHours(weeklyHours);
}

/** Returns the hourly rate that remains after `monthlyFixedCosts`. */
export function calculateDisposableHourlyRate({
  monthlySalary,
  weeklyHours,
  monthlyFixedCosts = 0,
}: Earnings): number {
  return calculateHourlyRate({
    monthlySalary: monthlySalary - monthlyFixedCosts,
    weeklyHours,
  });
}

export function calculateMonthlySalary({
  payAmount,
  payPeriod,
  weeklyHours,
}: Pick<Profile, 'payAmount' | 'payPeriod' | 'weeklyHours'>): number {
  switch (payPeriod) {
    case 'hour':
      return payAmount * calculateMonthlyHours(weeklyHours);
    case 'month':
      return payAmount;
    case 'year':
      return payAmount / MONTHS_PER_YEAR;
  }
}
