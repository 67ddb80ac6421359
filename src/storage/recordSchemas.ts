import { z } from 'zod';
import {
  CALCULATION_SOURCES,
  DECISIONS,
  RECURRENCES,
  type Calculation,
} from '../domain/calculation/Calculation';
import { CATEGORIES } from '../domain/Category';
import {
  CHALLENGE_ANSWERS,
  type ChallengeAttempt,
} from '../domain/challenge/ChallengeAttempt';
import { GOAL_KINDS } from '../domain/goal/SavingsGoal';
import { LANGUAGES } from '../domain/Language';
import { APPEARANCES } from '../domain/Preferences';
import {
  CONTRACT_TYPES,
  HOURS_PER_DAY_RANGE,
  PAY_PERIODS,
  WEEKLY_HOURS_RANGE,
} from '../domain/profile/Profile';
import type { AppRecords } from './AppData';

const id = z.string().min(1);
const positiveNumber = z.number().positive();
const count = z.int().nonnegative();
const currency = z.string().regex(/^[A-Z]{3}$/);
const localDate = z.iso.date();
const timestamp = z.iso.datetime();

const workSchedule = z.object({
  weeklyHours: z
    .number()
    .min(WEEKLY_HOURS_RANGE.min)
    .max(WEEKLY_HOURS_RANGE.max),
  hoursPerDay: z
    .number()
    .min(HOURS_PER_DAY_RANGE.min)
    .max(HOURS_PER_DAY_RANGE.max),
});

const profileSnapshot = workSchedule.extend({
  currency,
  monthlySalary: positiveNumber,
  monthlyFixedCosts: positiveNumber.optional(),
});

const calculation = z.object({
  id,
  source: z.enum(CALCULATION_SOURCES),
  label: z.string().optional(),
  category: z.enum(CATEGORIES).optional(),
  catalogItemId: id.optional(),
  challengeId: id.optional(),
  price: positiveNumber,
  currency,
  priceInProfileCurrency: positiveNumber,
  rateDate: localDate.optional(),
  minutes: positiveNumber,
  phraseId: id,
  profileSnapshot,
  recurrence: z.enum(RECURRENCES),
  expectedUseCount: z.int().positive().optional(),
  decision: z.enum(DECISIONS),
  decidedAt: timestamp.optional(),
  deferredUntil: localDate.optional(),
  createdAt: timestamp,
});

const challengeAttempt = z.object({
  date: localDate,
  challengeId: id,
  guessMinutes: positiveNumber,
  answer: z.enum(CHALLENGE_ANSWERS),
  correct: z.boolean(),
  points: count,
  actualMinutes: positiveNumber,
  workSchedule,
});

// These two run on every list item at launch. Compiled, they cost a tenth as much without a JIT.
export const calculationSchema: z.ZodType<Calculation> = z.compile(calculation);
export const challengeAttemptSchema: z.ZodType<ChallengeAttempt> =
  z.compile(challengeAttempt);

export const recordSchemas: {
  [Key in keyof AppRecords]: z.ZodType<AppRecords[Key]>;
} = {
  profile: profileSnapshot
    .extend({
      id,
      payAmount: positiveNumber,
      payPeriod: z.enum(PAY_PERIODS),
      country: z.string().regex(/^[A-Z]{2}$/),
      contractType: z.enum(CONTRACT_TYPES),
      language: z.enum(LANGUAGES),
      createdAt: timestamp,
    })
    .nullable(),
  preferences: z.object({
    appearance: z.enum(APPEARANCES),
    recentCurrencies: z.array(currency),
  }),
  progress: z.object({
    points: count,
    currentStreak: count,
    bestStreak: count,
    lastChallengeDate: localDate.optional(),
    unlockedRewardIds: z.array(id),
    totalScanCount: count,
    recentPhraseIds: z.array(id),
  }),
  savingsGoal: z
    .object({
      kind: z.enum(GOAL_KINDS),
      name: z.string(),
      targetAmount: positiveNumber,
      currency,
      contributions: z.array(
        z.object({
          id,
          amount: positiveNumber,
          calculationId: id.optional(),
          createdAt: timestamp,
        }),
      ),
      createdAt: timestamp,
      completedAt: timestamp.optional(),
    })
    .nullable(),
  rateCache: z
    .object({
      base: currency,
      date: localDate,
      rates: z.record(z.string(), positiveNumber),
      fetchedAt: timestamp,
    })
    .nullable(),
  ratesFailureDate: localDate.nullable(),
  entitlement: z.object({
    premium: z.boolean(),
    productId: id.optional(),
    verifiedAt: timestamp.optional(),
    pendingPurchase: z
      .object({ productId: id, requestedAt: timestamp })
      .optional(),
  }),
  scanCounter: z.object({ date: localDate, count }).nullable(),
  isCrashReportingEnabled: z.boolean(),
  pendingCrashReport: z
    .object({
      errorType: z.string(),
      stackFrames: z.array(z.string()),
      appVersion: z.string(),
      osName: z.string(),
      osVersion: z.string(),
    })
    .nullable(),
};
