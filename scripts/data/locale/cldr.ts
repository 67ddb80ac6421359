import { LANGUAGES, type Language } from '../../../src/domain/Language';
import { readPackageJson } from './jsonFiles';

type Table<Value> = Record<string, Value>;

interface Supplemental {
  currencyData: {
    fractions: Table<{ _digits: string }>;
    region: Table<Table<{ _to?: string; _tender?: string }>[]>;
  };
  territoryInfo: Table<{
    languagePopulation?: Table<{ _officialStatus?: string }>;
  }>;
  weekData: { firstDay: Table<string> };
}

interface CurrencyTexts {
  displayName?: string;
  symbol?: string;
  'symbol-alt-narrow'?: string;
  'symbol-alt-variant'?: string;
}

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WORLD_REGION = '001';

function readSupplemental<Name extends keyof Supplemental>(name: Name) {
  return readPackageJson<{ supplemental: Supplemental }>(
    `cldr-core/supplemental/${name}.json`,
  ).supplemental[name];
}

const currencyData = readSupplemental('currencyData');
const territoryInfo = readSupplemental('territoryInfo');
const { firstDay } = readSupplemental('weekData');

export const REGION_CODES = Object.keys(territoryInfo);

export function getLegalTenders(region: string): string[] {
  return (currencyData.region[region] ?? [])
    .flatMap(entry => Object.entries(entry))
    .filter(([, period]) => !period._to && period._tender !== 'false')
    .map(([currency]) => currency);
}

export function getMinorUnits(currency: string): number {
  const { fractions } = currencyData;
  return Number((fractions[currency] ?? fractions.DEFAULT)?._digits);
}

export function getFirstWeekday(region: string): number {
  const firstWeekday = firstDay[region] ?? firstDay[WORLD_REGION];
  return WEEKDAYS.findIndex(weekday => weekday === firstWeekday);
}

export function getOfficialLanguages(region: string): Language[] {
  const languagePopulation = territoryInfo[region]?.languagePopulation;
  return LANGUAGES.filter(
    language => languagePopulation?.[language]?._officialStatus,
  );
}

export function readAvailableLocales(): string[] {
  return readPackageJson<{ availableLocales: { full: string[] } }>(
    'cldr-core/availableLocales.json',
  ).availableLocales.full;
}

export function readRegionNames(locale: string): Table<string> {
  const { main } = readPackageJson<{
    main: Table<{ localeDisplayNames: { territories: Table<string> } }>;
  }>(`cldr-localenames-full/main/${locale}/territories.json`);
  return main[locale]?.localeDisplayNames.territories ?? {};
}

export function readCurrencyTexts(locale: string): Table<CurrencyTexts> {
  const { main } = readPackageJson<{
    main: Table<{ numbers: { currencies: Table<CurrencyTexts> } }>;
  }>(`cldr-numbers-full/main/${locale}/currencies.json`);
  return main[locale]?.numbers.currencies ?? {};
}
