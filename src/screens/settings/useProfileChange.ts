import { useState } from 'react';
import { findCountry } from '../../data/countries';
import { getDefaultWeeklyHours } from '../../domain/profile/getDefaultWeeklyHours';
import type { Profile } from '../../domain/profile/Profile';
import {
  suggestNewDefault,
  type Suggestion,
} from '../../domain/profile/suggestNewDefault';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useProfile } from '../../hooks/useAppStore';

/** A change of a field that other fields take their defaults from. */
export type SourceChange =
  Pick<Profile, 'country'> | Pick<Profile, 'contractType'>;

export type ProfileChanges = Partial<
  Pick<Profile, 'country' | 'contractType' | 'currency' | 'weeklyHours'>
>;

export interface NewDefaults {
  currency?: Suggestion<string>;
  weeklyHours?: Suggestion<number>;
}

type PendingChange =
  | { step: 'defaults'; change: SourceChange; newDefaults: NewDefaults }
  | { step: 'amounts'; changes: ProfileChanges };

function suggestNewDefaults(
  profile: Profile,
  change: SourceChange,
): NewDefaults {
  const nextProfile = { ...profile, ...change };
  const previousCountry = findCountry(profile.country);
  const nextCountry = findCountry(nextProfile.country);
  return {
    currency: suggestNewDefault({
      currentValue: profile.currency,
      previousDefault: previousCountry?.currency,
      nextDefault: nextCountry?.currency,
    }),
    weeklyHours: suggestNewDefault({
      currentValue: profile.weeklyHours,
      previousDefault: getDefaultWeeklyHours(
        profile.contractType,
        previousCountry,
      ),
      nextDefault: getDefaultWeeklyHours(nextProfile.contractType, nextCountry),
    }),
  };
}

/**
 * A change of country, contract or currency takes up to two further steps: accepting new defaults,
 * then entering amounts in a new currency. Nothing is saved before the last step.
 */
export function useProfileChange() {
  const profile = useProfile();
  const { updateProfile } = useAppActions();
  const runAction = useActionRunner();
  const [pendingChange, setPendingChange] = useState<PendingChange>();

  function clearPendingChange() {
    setPendingChange(undefined);
  }

  function submitChanges(changes: ProfileChanges) {
    if (changes.currency && changes.currency !== profile.currency) {
      setPendingChange({ step: 'amounts', changes });
    } else {
      runAction(() => updateProfile(changes).then(clearPendingChange));
    }
  }

  function submitSourceChange(change: SourceChange) {
    const newDefaults = suggestNewDefaults(profile, change);
    if (newDefaults.currency || newDefaults.weeklyHours) {
      setPendingChange({ step: 'defaults', change, newDefaults });
    } else {
      submitChanges(change);
    }
  }

  return {
    pendingChange,
    submitSourceChange,
    submitChanges,
    clearPendingChange,
  };
}
