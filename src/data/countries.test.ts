import { LANGUAGES } from '../domain/Language';
import { getDefaultWeeklyHours } from '../domain/profile/getDefaultWeeklyHours';
import { searchItems } from '../domain/search/searchItems';
import {
  COUNTRY_CODES,
  findCountry,
  getCountryName,
  getCountrySearchTexts,
  listCountriesWithCurrency,
} from './countries';
import { CURRENCY_CODES } from './currencies';

it.each([
  ['DE', 'EUR', 1],
  ['BG', 'EUR', 1],
  ['US', 'USD', 0],
  ['EG', 'EGP', 6],
  ['LS', 'LSL', 1],
])(
  'gives %s the currency %s and the first weekday %d',
  (code, currency, firstWeekday) => {
    expect(findCountry(code)).toMatchObject({ currency, firstWeekday });
  },
);

it.each([
  ['DE', 40],
  ['FR', 35],
  ['JP', 40],
  ['US', 40],
  ['GB', 40],
  ['BR', 44],
  ['EG', 48],
])('defaults full time in %s to %d hours', (code, expected) => {
  expect(getDefaultWeeklyHours('fullTime', findCountry(code))).toBe(expected);
});

it.each(['', '419', 'AQ'])('finds no country for "%s"', code => {
  expect(findCountry(code)).toBeUndefined();
});

it.each([
  ['JPY', ['JP']],
  ['CHF', ['CH', 'LI']],
  ['XXX', []],
])(
  'lists the countries with the currency %s as %j',
  (currency, expectedCodes) => {
    expect(listCountriesWithCurrency(currency)).toEqual(expectedCodes);
  },
);

it('gives every country a listed currency', () => {
  expect(
    COUNTRY_CODES.filter(
      code => !CURRENCY_CODES.includes(findCountry(code).currency),
    ),
  ).toEqual([]);
});

it.each(LANGUAGES)('names every country in %s', language => {
  expect(
    COUNTRY_CODES.filter(code => getCountryName(code, language) === code),
  ).toEqual([]);
});

it.each([
  ['UK', 'en', 'GB'],
  ['usa', 'de', 'US'],
  ['ニホン', 'ja', 'JP'],
])('finds the alias %s in %s as %s', (query, language, expectedCode) => {
  expect(
    searchItems(COUNTRY_CODES, query, code =>
      getCountrySearchTexts(code, language),
    ),
  ).toContain(expectedCode);
});
