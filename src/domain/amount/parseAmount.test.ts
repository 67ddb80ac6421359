import { parseAmount } from './parseAmount';

const ENGLISH_RULES = {
  decimalSeparator: '.',
  groupSeparator: ',',
  maxFractionDigits: 2,
  currencySymbols: ['EUR', '€'],
  knownCurrencySymbols: ['EUR', '€', 'USD', '$', 'R$', '円', 'Q'],
};
const RULES = {
  en: ENGLISH_RULES,
  de: { ...ENGLISH_RULES, decimalSeparator: ',', groupSeparator: '.' },
  fr: { ...ENGLISH_RULES, decimalSeparator: ',', groupSeparator: ' ' },
};

describe.each(Object.keys(RULES))('with the separators of %s', locale => {
  it.each([
    ['150', 150],
    ['417,26', 417.26],
    ['123.45', 123.45],
    ['1 200,00', 1200],
    ['1\u00a0200,00', 1200],
    ['1\u202f200,00', 1200],
    ['1\u2009200,00', 1200],
    ["1'000", 1000],
    ['1’000.50', 1000.5],
    ['١٢٫٥', 12.5],
    ['١٬٢٠٠', 1200],
    ['۱۲۳', 123],
    ['９,９９９,９９９', 9999999],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['12,34,567.5', 1234567.5],
    ['12.', 12],
    ['.5', 0.5],
    ['€.50', 0.5],
    ['12,-', 12],
    ['12,– €', 12],
    ['007', 7],
    [' \u200f150\u200e\n', 150],
    ['eur 150', 150],
    ['€150 EUR', 150],
    ['1000000000000', 1e12],
  ])('reads %j as %d', (text, value) => {
    expect(parseAmount(text, RULES[locale])).toEqual({
      status: 'valid',
      value,
    });
  });

  it.each([
    ['', 'empty'],
    ['€', 'empty'],
    ['.', 'empty'],
    ['0,00', 'zero'],
    ['1000000000000.01', 'tooLarge'],
    ['1.2345', 'tooManyDecimals'],
    ['0.125', 'tooManyDecimals'],
    ['1,234.567', 'tooManyDecimals'],
    ['$20', 'otherCurrency'],
    ['20 usd', 'otherCurrency'],
    ['500円', 'otherCurrency'],
    ['-5', 'negative'],
    ['−5 €', 'negative'],
    ['-€5', 'negative'],
    ['€-5', 'negative'],
    ['5-', 'negative'],
    ['1e5', 'exponent'],
    ['1.5E-3', 'exponent'],
    ['12q', 'letters'],
    ['1O0', 'letters'],
    ['0x10', 'letters'],
    ['Infinity', 'letters'],
    ['10-20', 'letters'],
    ['1,2,3', 'malformedGrouping'],
    ['12 50', 'malformedGrouping'],
    ['12..5', 'malformedGrouping'],
    ['1,23.45', 'malformedGrouping'],
    ['.,', 'malformedGrouping'],
  ])('rejects %j as %s', (text, status) => {
    expect(parseAmount(text, RULES[locale])).toEqual({ status });
  });
});

describe('a single separator before three digits', () => {
  it.each([
    ['1,250', 'en', 2, 1250],
    ['1.250', 'de', 2, 1250],
    ['463.872', 'en', 3, 463.872],
    ['463,872', 'fr', 3, 463.872],
  ])(
    'reads %s in %s with %d decimals as %d',
    (text, locale, maxFractionDigits, value) => {
      expect(
        parseAmount(text, { ...RULES[locale], maxFractionDigits }),
      ).toEqual({ status: 'valid', value });
    },
  );

  it.each([
    ['1.250', 'en', 2],
    ['1,250', 'de', 2],
    ['1.250', 'fr', 2],
    ['1,250', 'en', 3],
    ['1.250', 'de', 3],
    ['١٫٢٥٠', 'de', 2],
  ])(
    'returns both readings of %s in %s with %d decimals',
    (text, locale, maxFractionDigits) => {
      expect(
        parseAmount(text, { ...RULES[locale], maxFractionDigits }),
      ).toEqual({
        status: 'ambiguous',
        groupedValue: 1250,
        decimalValue: 1.25,
      });
    },
  );
});

it('rejects "3k" where K is the currency symbol', () => {
  expect(
    parseAmount('3k', { ...ENGLISH_RULES, currencySymbols: ['ZMW', 'K'] }),
  ).toEqual({ status: 'letters' });
});
