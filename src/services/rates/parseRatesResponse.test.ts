import { parseRatesResponse } from './parseRatesResponse';

function createRow(quote: string, rate: number, date = '2025-01-10') {
  return { date, base: 'EUR', quote, rate };
}

const CURRENT_ROWS = [
  createRow('EUR', 1),
  createRow('USD', 1.08),
  createRow('JPY', 162.5),
];

it('maps each quote but the base to its rate', () => {
  expect(parseRatesResponse(CURRENT_ROWS, 'EUR')).toEqual({
    base: 'EUR',
    date: '2025-01-10',
    rates: { USD: 1.08, JPY: 162.5 },
  });
});

it('keeps a row that is 7 days older than the others', () => {
  const rows = [...CURRENT_ROWS, createRow('LYD', 5.1, '2025-01-03')];

  expect(parseRatesResponse(rows, 'EUR').rates.LYD).toBe(5.1);
});

it('drops a row that is 8 days older than the others', () => {
  const rows = [...CURRENT_ROWS, createRow('LYD', 5.1, '2025-01-02')];

  expect(parseRatesResponse(rows, 'EUR').rates).toEqual({
    USD: 1.08,
    JPY: 162.5,
  });
});

it('keeps the other rows and their date when one row is postdated', () => {
  const rows = [...CURRENT_ROWS, createRow('LYD', 5.1, '2025-02-01')];

  expect(parseRatesResponse(rows, 'EUR')).toMatchObject({
    date: '2025-01-10',
    rates: { USD: 1.08, JPY: 162.5 },
  });
});

it.each([
  ['rate', 0],
  ['rate', -0.84],
  ['rate', '0.84'],
  ['rate', null],
  ['date', '2025-02-30'],
  ['base', 'USD'],
])('throws when a row has the %s %p', (field, value) => {
  const rows = [...CURRENT_ROWS, { ...createRow('GBP', 0.84), [field]: value }];

  expect(() => parseRatesResponse(rows, 'EUR')).toThrow(`"${field}"`);
});

it('throws when the base row is the only row', () => {
  expect(() => parseRatesResponse([createRow('EUR', 1)], 'EUR')).toThrow(
    'no rates for base EUR',
  );
});
