import type { ProfileSnapshot } from './Profile';

export function createProfileSnapshot(
  profile: ProfileSnapshot,
): ProfileSnapshot {
  const {
    currency,
    monthlySalary,
    weeklyHours,
    hoursPerDay,
    monthlyFixedCosts,
  } = profile;
  return {
    currency,
    monthlySalary,
    weeklyHours,
    hoursPerDay,
    monthlyFixedCosts,
  };
}
