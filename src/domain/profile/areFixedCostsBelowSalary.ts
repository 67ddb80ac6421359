import { calculateMonthlySalary } from './calculateHourlyRate';
import type { Profile } from './Profile';

export function areFixedCostsBelowSalary(
  profile: Pick<
    Profile,
    'payAmount' | 'payPeriod' | 'weeklyHours' | 'monthlyFixedCosts'
  >,
): boolean {
  return (profile.monthlyFixedCosts ?? 0) < calculateMonthlySalary(profile);
}
