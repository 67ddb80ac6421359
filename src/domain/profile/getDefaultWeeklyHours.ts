import type { ContractType } from './Profile';

const CONTRACT_WEEKLY_HOURS: Record<ContractType, number> = {
  fullTime: 40,
  partTime: 20,
  freelance: 40,
  civilService: 37,
};

/** `country` overrides the default of `fullTime` only. */
export function getDefaultWeeklyHours(
  contractType: ContractType,
  country: { fullTimeWeeklyHours?: number } | undefined,
): number {
  const countryHours =
    contractType === 'fullTime' ? country?.fullTimeWeeklyHours : undefined;
  return countryHours ?? CONTRACT_WEEKLY_HOURS[contractType];
}
