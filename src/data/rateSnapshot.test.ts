import { CURRENCY_CODES } from './currencies';
import { convertBundledPrice, RATE_SNAPSHOT } from './rateSnapshot';

const PRICE = { amount: 100, currency: 'EUR' };
const NEWER_CACHE = { base: 'EUR', date: '2099-01-01', rates: { USD: 2 } };

it('has a positive rate for every currency', () => {
  expect(
    CURRENCY_CODES.filter(code => !(RATE_SNAPSHOT.rates[code] > 0)),
  ).toEqual([]);
});

it('converts with a cache that is newer than the snapshot', () => {
  expect(convertBundledPrice(PRICE, 'USD', NEWER_CACHE)).toEqual({
    amount: 200,
    currency: 'USD',
    rateDate: '2099-01-01',
  });
});

it.each([
  ['is absent', null],
  ['is older', { ...NEWER_CACHE, date: '2020-01-01' }],
  ['lacks the currency', { ...NEWER_CACHE, rates: { GBP: 1 } }],
])('converts with the snapshot when the cache %s', (_, rateCache) => {
  expect(convertBundledPrice(PRICE, 'USD', rateCache).rateDate).toBe(
    RATE_SNAPSHOT.date,
  );
});

it('throws for an unknown currency', () => {
  expect(() => convertBundledPrice(PRICE, 'XYZ', null)).toThrow(
    'No exchange rate from EUR to XYZ',
  );
});
