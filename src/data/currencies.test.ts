import { LANGUAGES } from '../domain/Language';
import {
  CURRENCY_CODES,
  getCurrencyName,
  getMaxFractionDigits,
} from './currencies';

it('accepts three decimals in six currencies', () => {
  expect(
    CURRENCY_CODES.filter(code => getMaxFractionDigits(code) === 3),
  ).toEqual(['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);
});

it.each(LANGUAGES)('names every currency in %s', language => {
  expect(
    CURRENCY_CODES.filter(code => getCurrencyName(code, language) === code),
  ).toEqual([]);
});
