import { v4 as createUuid } from 'uuid';
import {
  changeGoalCurrency,
  type GoalAmounts,
} from '../../domain/goal/changeGoalCurrency';
import type { Appearance } from '../../domain/Preferences';
import { areFixedCostsBelowSalary } from '../../domain/profile/areFixedCostsBelowSalary';
import { calculateMonthlySalary } from '../../domain/profile/calculateHourlyRate';
import type { Profile } from '../../domain/profile/Profile';
import { requireProfile, type AppLocale } from '../AppState';
import type { SliceContext } from '../SliceContext';

export type ProfileInput = Omit<Profile, 'id' | 'createdAt' | 'monthlySalary'>;

function completeProfile(profile: Omit<Profile, 'monthlySalary'>): Profile {
  const monthlySalary = calculateMonthlySalary(profile);
  if (!areFixedCostsBelowSalary(profile)) {
    throw new RangeError(
      `monthlyFixedCosts must be below monthlySalary ${monthlySalary}, got ${profile.monthlyFixedCosts}`,
    );
  }
  return { ...profile, monthlySalary };
}

export function createProfileSlice({
  store,
  persistence,
  services,
}: SliceContext) {
  return {
    setDraftLocale(changes: Partial<AppLocale>): void {
      store.setState(({ draftLocale }) => ({
        draftLocale: { ...draftLocale, ...changes },
      }));
    },

    createProfile(input: ProfileInput): Promise<void> {
      const createdAt = services.clock.getCurrentTime().toISOString();
      return persistence.updateData(() => ({
        profile: completeProfile({ ...input, id: createUuid(), createdAt }),
      }));
    },

    /** With a new `currency`, `goalAmounts` moves the goal to it in the same write. */
    updateProfile(
      changes: Partial<ProfileInput>,
      goalAmounts?: GoalAmounts,
    ): Promise<void> {
      return persistence.updateData(data => {
        const profile = completeProfile({
          ...requireProfile(data),
          ...changes,
        });
        if (!data.savingsGoal || !goalAmounts) {
          return { profile };
        }
        return {
          profile,
          savingsGoal: changeGoalCurrency(
            data.savingsGoal,
            profile.currency,
            goalAmounts,
          ),
        };
      });
    },

    setAppearance(appearance: Appearance): Promise<void> {
      return persistence.updateData(({ preferences }) => ({
        preferences: { ...preferences, appearance },
      }));
    },
  };
}
