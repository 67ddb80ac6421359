import type { Calculation } from '../domain/calculation/Calculation';
import type { Language } from '../domain/Language';
import type { Profile } from '../domain/profile/Profile';
import type { AppData } from '../storage/AppData';

export interface AppLocale {
  language: Language;
  country: string;
}

export interface AppState extends AppData {
  loadStatus: 'loading' | 'loaded' | 'failed' | 'newerVersion';
  /** True from a load that found a damaged value until the user dismisses the notice. */
  hasDamagedData: boolean;
  /** The locale in use while no profile exists. */
  draftLocale: AppLocale;
}

export function requireProfile({ profile }: Pick<AppData, 'profile'>): Profile {
  if (!profile) {
    throw new Error('profile is null: onboarding must finish first');
  }
  return profile;
}

export function requireCalculation(
  { calculations }: Pick<AppData, 'calculations'>,
  calculationId: string,
): Calculation {
  const calculation = calculations.find(({ id }) => id === calculationId);
  if (!calculation) {
    throw new Error(`No calculation has the id "${calculationId}"`);
  }
  return calculation;
}
