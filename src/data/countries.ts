import type { Language } from '../domain/Language';
import countryNames from './countryNames.json';
import countryTable from './countryTable.json';
import fullTimeWeeklyHours from './fullTimeWeeklyHours.json';

export interface Country {
  /** ISO 3166 alpha-2 code. */
  code: string;
  currency: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** The app's languages that are official in the country. */
  languages: string[];
  fullTimeWeeklyHours?: number;
}

const NAMES: Record<Language, Record<string, string>> = countryNames;
const WEEKLY_HOURS: Record<string, number> = fullTimeWeeklyHours;

const COUNTRIES = new Map<string, Country>(
  Object.entries(countryTable).map(([code, country]) => [
    code,
    { code, ...country, fullTimeWeeklyHours: WEEKLY_HOURS[code] },
  ]),
);

const COUNTRY_CODES_BY_CURRENCY = new Map<string, string[]>();
for (const { code, currency } of COUNTRIES.values()) {
  const codes = COUNTRY_CODES_BY_CURRENCY.get(currency) ?? [];
  COUNTRY_CODES_BY_CURRENCY.set(currency, [...codes, code]);
}

export const COUNTRY_CODES = Object.keys(countryTable);

export function findCountry(code: string): Country | undefined {
  return COUNTRIES.get(code);
}

export function listCountriesWithCurrency(currency: string): readonly string[] {
  return COUNTRY_CODES_BY_CURRENCY.get(currency) ?? [];
}

export function getCountryName(code: string, language: Language): string {
  return NAMES[language][code] ?? code;
}

const ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'Dubai'],
  GB: ['UK', 'Great Britain', 'England', 'Großbritannien', 'بريطانيا'],
  JP: ['にほん', 'にっぽん'],
  NL: ['Holland'],
  SA: ['KSA'],
  US: ['USA', 'EEUU', 'EUA', 'أمريكا'],
};

/** Returns every text by which a user of `language` may search for the country. */
export function getCountrySearchTexts(
  code: string,
  language: Language,
): string[] {
  return [
    getCountryName(code, language),
    getCountryName(code, 'en'),
    code,
    ...(ALIASES[code] ?? []),
  ];
}
