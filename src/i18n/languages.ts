import { LANGUAGES, type Language } from '../domain/Language';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  ar: 'العربية',
  es: 'Español',
  de: 'Deutsch',
  it: 'Italiano',
  ja: '日本語',
  pt: 'Português',
};

export function getDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function getScript(language: Language): 'latin' | 'arabic' | 'japanese' {
  switch (language) {
    case 'ar':
      return 'arabic';
    case 'ja':
      return 'japanese';
    default:
      return 'latin';
  }
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the first of `deviceLanguageCodes` that the app supports, or English. */
export function selectLanguage(deviceLanguageCodes: string[]): Language {
  return deviceLanguageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
