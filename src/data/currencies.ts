import type { Language } from '../domain/Language';
import currencyNames from './currencyNames.json';
import currencyTable from './currencyTable.json';

const DEFAULT_MINOR_UNITS = 2;

const NAMES: Record<Language, Record<string, string>> = currencyNames;
const CURRENCIES: Record<string, { minorUnits: number; symbols: string[] }> =
  currencyTable;

/** ISO 4217 codes of the legal tenders of all countries. */
export const CURRENCY_CODES = Object.keys(CURRENCIES);

export function getCurrencyName(code: string, language: Language): string {
  return NAMES[language][code] ?? code;
}

/** Returns the fraction digits of a price tag: 0 for JPY, 2 for EUR, 3 for KWD. */
export function getMinorUnits(code: string): number {
  return CURRENCIES[code]?.minorUnits ?? DEFAULT_MINOR_UNITS;
}

/** Returns the fraction digits that an amount field accepts: 3 for KWD and its like, otherwise 2. */
export function getMaxFractionDigits(code: string): number {
  return Math.max(DEFAULT_MINOR_UNITS, getMinorUnits(code));
}

/** Returns `code` and every symbol that denotes it in any locale of the app. */
export function getCurrencySymbols(code: string): string[] {
  return [code, ...(CURRENCIES[code]?.symbols ?? [])];
}
