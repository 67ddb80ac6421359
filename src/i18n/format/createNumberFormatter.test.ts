import { createFormatter } from '../createFormatter';

it.each([
  ['en', 'DE', '123,456.7'],
  ['en', '', '123,456.7'],
  ['en', '419', '123,456.7'],
  ['en', 'IN', '1,23,456.7'],
  ['es', 'MX', '123,456.7'],
  ['pt', 'BR', '123.456,7'],
  ['de', 'US', '123.456,7'],
  ['ar', 'MA', '123.456,7'],
  ['ar', 'EG', '١٢٣٬٤٥٦٫٧'],
])('formats a number for %s in country "%s"', (language, country, expected) => {
  expect(createFormatter(language, country).formatNumber(123456.68, 1)).toBe(
    expected,
  );
});

it('omits grouping in field text', () => {
  expect(createFormatter('de', 'DE').formatNumberInput(1237.5)).toBe('1237,5');
});

it.each([
  [0, '0%'],
  [0.00001, '<0.1%'],
  [0.0012, '0.1%'],
  [0.043, '4.3%'],
  [0.05, '5%'],
  [0.456, '46%'],
  [0.999, '99%'],
  [1, '100%'],
  [69.333, '6,933%'],
])('formats the fraction %d as %s', (fraction, expected) => {
  expect(createFormatter('en', 'DE').formatPercent(fraction)).toBe(expected);
});
