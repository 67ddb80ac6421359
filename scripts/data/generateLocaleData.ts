import { LANGUAGES, type Language } from '../../src/domain/Language';
import {
  getFirstWeekday,
  getLegalTenders,
  getMinorUnits,
  getOfficialLanguages,
  readAvailableLocales,
  readCurrencyTexts,
  readRegionNames,
  REGION_CODES,
} from './locale/cldr';
import { writeDataJson } from './locale/jsonFiles';

const UNINHABITED_REGIONS = ['AQ', 'BV', 'GS', 'HM', 'IO', 'TF', 'UM'];
const NON_ISO_REGIONS = ['AC', 'CP', 'CQ', 'DG', 'EA', 'IC', 'TA', 'ZZ'];
const SHORT_NAME_REGIONS = ['HK', 'MO', 'PS'];

/** Countries with two legal tenders whose pay is not usually quoted in the first that CLDR lists. */
const PAY_CURRENCIES: Record<string, string> = { LS: 'LSL', PA: 'USD' };

/** Symbols that are common on price tags and absent from the CLDR locales of the app. */
const EXTRA_SYMBOLS: Record<string, string[]> = {
  CHF: ['Fr.', 'SFr.'],
  CNY: ['元', 'RMB'],
  EGP: ['LE', 'جنيه'],
  INR: ['Rs'],
  JPY: ['円'],
  MAD: ['DH'],
};

/** Replacements for CLDR names that are misspelt or out of date. */
const CURRENCY_NAME_OVERRIDES: Partial<
  Record<Language, Record<string, string>>
> = {
  en: { GYD: 'Guyanese Dollar', XCG: 'Caribbean Guilder' },
  fr: { BTN: 'Ngultrum bhoutanais', ERN: 'Nakfa érythréen' },
  ar: {
    INR: 'روبية هندية',
    LBP: 'ليرة لبنانية',
    NPR: 'روبية نيبالية',
    PKR: 'روبية باكستانية',
  },
  de: {
    BYN: 'Belarussischer Rubel',
    SZL: 'Eswatinischer Lilangeni',
    ZMW: 'Sambischer Kwacha',
  },
  ja: { SZL: 'エスワティニ リランゲニ' },
  pt: { PEN: 'Sol peruano' },
};

const countryCodes = REGION_CODES.filter(
  code =>
    !UNINHABITED_REGIONS.includes(code) && !NON_ISO_REGIONS.includes(code),
);
const currencyCodes = [
  ...new Set(countryCodes.flatMap(getLegalTenders)),
].sort();

function buildTable<Key extends string>(
  keys: readonly Key[],
  getValue: (key: Key) => unknown,
) {
  return Object.fromEntries(keys.map(key => [key, getValue(key)]));
}

function buildCountries() {
  return buildTable(countryCodes, code => ({
    currency: PAY_CURRENCIES[code] ?? getLegalTenders(code)[0],
    firstWeekday: getFirstWeekday(code),
    languages: getOfficialLanguages(code),
  }));
}

function buildCurrencies() {
  const availableLocales = readAvailableLocales();
  const regionalLocales = countryCodes
    .flatMap(code =>
      getOfficialLanguages(code).map(language => `${language}-${code}`),
    )
    .filter(locale => availableLocales.includes(locale));
  const textsByLocale = [...LANGUAGES, ...regionalLocales].map(
    readCurrencyTexts,
  );

  return buildTable(currencyCodes, code => {
    const symbols = textsByLocale
      .flatMap(({ [code]: texts }) => [
        texts?.symbol,
        texts?.['symbol-alt-narrow'],
        texts?.['symbol-alt-variant'],
      ])
      .concat(EXTRA_SYMBOLS[code])
      .map(symbol => symbol?.normalize('NFKC').replace(/\p{Cf}/gu, ''))
      .filter(symbol => symbol && symbol !== code);
    return { minorUnits: getMinorUnits(code), symbols: [...new Set(symbols)] };
  });
}

function buildCountryNames(language: Language) {
  const names = readRegionNames(language);
  return buildTable(countryCodes, code =>
    SHORT_NAME_REGIONS.includes(code)
      ? (names[`${code}-alt-short`] ?? names[code])
      : names[code],
  );
}

/** Names are capitalised because they appear alone, as list rows. */
function buildCurrencyNames(language: Language) {
  const texts = readCurrencyTexts(language);
  return buildTable(currencyCodes, code => {
    const name =
      CURRENCY_NAME_OVERRIDES[language]?.[code] ??
      texts[code]?.displayName ??
      code;
    return name.charAt(0).toUpperCase() + name.slice(1);
  });
}

async function generateLocaleData() {
  await writeDataJson('countryTable.json', buildCountries());
  await writeDataJson('currencyTable.json', buildCurrencies());
  await writeDataJson(
    'countryNames.json',
    buildTable(LANGUAGES, buildCountryNames),
  );
  await writeDataJson(
    'currencyNames.json',
    buildTable(LANGUAGES, buildCurrencyNames),
  );
}

generateLocaleData();
