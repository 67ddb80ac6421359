import { createMoneyFormatter } from './createMoneyFormatter';

it.each([
  [150, 'EUR', '€150'],
  [3.5, 'EUR', '€3.50'],
  [9.999, 'EUR', '€10'],
  [0, 'EUR', '€0'],
  [0.0042, 'EUR', '€0.004'],
  [1730.77, 'JPY', '¥1,731'],
  [0.3, 'JPY', '¥0.30'],
  [1.25, 'KWD', 'KWD\u00a01.250'],
  [1e12, 'USD', '$1,000,000,000,000'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(createMoneyFormatter('en').formatMoney(amount, currency)).toBe(
    expected,
  );
});

it.each([
  ['en', 3000, 'EUR', '3000'],
  ['de', 1234.5, 'EUR', '1234,50'],
  ['ar-KW', 1.25, 'KWD', '١٫٢٥٠'],
])(
  'formats field text in %s for %d %s',
  (locale, amount, currency, expected) => {
    expect(
      createMoneyFormatter(locale).formatAmountInput(amount, currency),
    ).toBe(expected);
  },
);

it.each([
  ['en', 'CAD', 'CA$'],
  ['en-CA', 'CAD', '$'],
  ['pt-BR', 'BRL', 'R$'],
  ['ar-EG', 'EGP', 'ج.م.'],
  ['ja', 'KWD', 'KWD'],
])('returns the symbol in %s of %s', (locale, currency, expected) => {
  expect(createMoneyFormatter(locale).getCurrencySymbol(currency)).toBe(
    expected,
  );
});

it.each([
  ['en', true],
  ['de', false],
  ['de-CH', true],
  ['ar-EG', false],
])('reports whether the symbol is a prefix in %s', (locale, expected) => {
  expect(createMoneyFormatter(locale).isCurrencySymbolPrefix('EUR')).toBe(
    expected,
  );
});

it('ends a Latin symbol with a left-to-right mark in Arabic', () => {
  expect(createMoneyFormatter('ar').formatMoney(20, 'USD')).toContain(
    'US$\u200e',
  );
});
