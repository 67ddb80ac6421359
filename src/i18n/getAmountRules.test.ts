import fc from 'fast-check';
import { COUNTRY_CODES, findCountry } from '../data/countries';
import { CURRENCY_CODES, getMaxFractionDigits } from '../data/currencies';
import { parseAmount } from '../domain/amount/parseAmount';
import { LANGUAGES } from '../domain/Language';
import { createFormatter } from './createFormatter';
import { getAmountRules } from './getAmountRules';

const currencyArbitrary = fc.oneof(
  fc.constantFrom(...CURRENCY_CODES),
  fc.constant('KWD'),
);
const minorAmountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 1e6 }),
  fc.integer({ min: 1, max: 1e14 }),
);

function listCountries(language) {
  return COUNTRY_CODES.filter(code =>
    findCountry(code).languages.includes(language),
  );
}

it.each(LANGUAGES)(
  'parses its own field text in every locale of %s',
  language => {
    ['', ...listCountries(language)].forEach((country, seed) => {
      const formatter = createFormatter(language, country);
      const property = fc.property(
        currencyArbitrary,
        minorAmountArbitrary,
        (currency, minorAmount) => {
          const value = minorAmount / 10 ** getMaxFractionDigits(currency);
          const text = formatter.formatAmountInput(value, currency);

          expect(
            parseAmount(text, getAmountRules(formatter, currency)),
          ).toEqual({ status: 'valid', value });
        },
      );
      fc.assert(property, { seed, numRuns: 40 });
    });
  },
);

it.each(LANGUAGES)(
  'parses a displayed price in %s in every currency',
  language => {
    const formatter = createFormatter(language, '');

    const failedCurrencies = CURRENCY_CODES.filter(currency => {
      const text = formatter.formatMoney(1234567, currency);
      return (
        parseAmount(text, getAmountRules(formatter, currency)).value !== 1234567
      );
    });

    expect(failedCurrencies).toEqual([]);
  },
);

it.each([
  ['ja', 'JP', '１,９８０円', 1980],
  ['ja', 'JP', '￥1,980', 1980],
  ['ar', 'EG', '1,500', 1500],
  ['ar', 'EG', '\u200f١٬٥٠٠٫٥٠\u00a0ج.م.\u200f', 1500.5],
  ['ar', 'KW', '1.250', 1.25],
  ['de', 'CH', 'Fr. 1’299.–', 1299],
  ['pt', 'BR', 'R$ 1.299,90', 1299.9],
  ['en', 'IN', 'Rs.1,29,999/-', 129999],
  ['es', 'PE', 'S/.50', 50],
])('reads a price tag for %s in %s: %s', (language, country, text, value) => {
  const rules = getAmountRules(
    createFormatter(language, country),
    findCountry(country).currency,
  );

  expect(parseAmount(text, rules)).toEqual({ status: 'valid', value });
});
