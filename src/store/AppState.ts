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
