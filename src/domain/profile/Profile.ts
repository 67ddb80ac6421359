import type { Timestamp } from '../dates/LocalDate';
import type { Language } from '../Language';

export const CONTRACT_TYPES = [
  'fullTime',
  'partTime',
  'freelance',
  'civilService',
] as const;
export type ContractType = (typeof CONTRACT_TYPES)[number];

export const PAY_PERIODS = ['month', 'year', 'hour'] as const;
type PayPeriod = (typeof PAY_PERIODS)[number];

export const WEEKLY_HOURS_RANGE = { min: 1, max: 80 };
export const HOURS_PER_DAY_RANGE = { min: 1, max: 16 };
export const DEFAULT_HOURS_PER_DAY = 8;

export interface WorkSchedule {
  weeklyHours: number;
  hoursPerDay: number;
}

/** The part of a `Profile` that work-time figures depend on. Amounts are in `currency`. */
export interface ProfileSnapshot extends WorkSchedule {
  /** ISO 4217 code. */
  currency: string;
  monthlySalary: number;
  monthlyFixedCosts?: number;
}

export interface Profile extends ProfileSnapshot {
  id: string;
  /** Net pay per `payPeriod`, as entered. `monthlySalary` is derived from it. */
  payAmount: number;
  payPeriod: PayPeriod;
  /** ISO 3166 alpha-2 code. */
  country: string;
  contractType: ContractType;
  language: Language;
  createdAt: Timestamp;
}
