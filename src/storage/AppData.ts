import type { Calculation } from '../domain/calculation/Calculation';
import type { ChallengeAttempt } from '../domain/challenge/ChallengeAttempt';
import type { LocalDate } from '../domain/dates/LocalDate';
import type { SavingsGoal } from '../domain/goal/SavingsGoal';
import type { Preferences } from '../domain/Preferences';
import type { Entitlement } from '../domain/premium/Entitlement';
import type { ScanCounter } from '../domain/premium/ScanCounter';
import type { Profile } from '../domain/profile/Profile';
import { INITIAL_PROGRESS, type Progress } from '../domain/Progress';
import type { RateCache } from '../domain/rates/ExchangeRates';
import type { CrashReport } from '../services/crash/CrashSink';

/** Values that are stored whole, each under its field name. */
export interface AppRecords {
  profile: Profile | null;
  preferences: Preferences;
  progress: Progress;
  savingsGoal: SavingsGoal | null;
  rateCache: RateCache | null;
  /** The last date on which the user was told that an automatic rate refresh failed. */
  ratesFailureDate: LocalDate | null;
  entitlement: Entitlement;
  scanCounter: ScanCounter | null;
  isCrashReportingEnabled: boolean;
  pendingCrashReport: CrashReport | null;
}

/** Everything that the app stores. */
export interface AppData extends AppRecords {
  /** Newest first. */
  calculations: Calculation[];
  challengeAttempts: ChallengeAttempt[];
}

export const INITIAL_APP_DATA: AppData = {
  profile: null,
  preferences: { appearance: 'system', recentCurrencies: [] },
  progress: INITIAL_PROGRESS,
  savingsGoal: null,
  rateCache: null,
  ratesFailureDate: null,
  entitlement: { premium: false },
  scanCounter: null,
  isCrashReportingEnabled: true,
  pendingCrashReport: null,
  calculations: [],
  challengeAttempts: [],
};
