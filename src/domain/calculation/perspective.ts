import { calculateDisposableHourlyRate } from '../profile/calculateHourlyRate';
import { calculateWorkMinutes } from '../workTime/calculateWorkMinutes';
import type { Calculation } from './Calculation';

/** Returns the price as a multiple of the monthly salary that the entry was saved with. */
export function calculateSalaryShare({
  priceInProfileCurrency,
  profileSnapshot,
}: Pick<Calculation, 'priceInProfileCurrency' | 'profileSnapshot'>): number {
  return priceInProfileCurrency / profileSnapshot.monthlySalary;
}

/** Returns undefined for an entry that was saved without `monthlyFixedCosts`. */
export function calculateDisposableMinutes({
  priceInProfileCurrency,
  profileSnapshot,
}: Calculation): number | undefined {
  return profileSnapshot.monthlyFixedCosts
    ? calculateWorkMinutes(
        priceInProfileCurrency,
        calculateDisposableHourlyRate(profileSnapshot),
      )
    : undefined;
}

/** Returns undefined for an entry without `expectedUseCount`. */
export function calculateMinutesPerUse({
  minutes,
  expectedUseCount,
}: Calculation): number | undefined {
  return expectedUseCount ? minutes / expectedUseCount : undefined;
}
