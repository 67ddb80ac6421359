import { findCountry } from '../../data/countries';
import type { Language } from '../../domain/Language';

const DATE_LOCALE_OVERRIDES: Record<string, string> = {
  // The English copy is British, so dates default to day before month.
  en: 'en-GB',
  // ar-SA defaults to the Islamic calendar on many phones. ar-EG is Gregorian, with the same
  // digits and month names, and needs no Unicode extension.
  'ar-SA': 'ar-EG',
};

/** Uses the country's format only where `language` is official. `country` may be unknown or empty. */
export function selectNumberLocale(
  language: Language,
  country: string,
): string {
  return findCountry(country)?.languages.includes(language)
    ? `${language}-${country}`
    : language;
}

export function selectDateLocale(language: Language, country: string): string {
  const locale = selectNumberLocale(language, country);
  return DATE_LOCALE_OVERRIDES[locale] ?? locale;
}
