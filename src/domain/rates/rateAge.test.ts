import { isRateRefreshDue, isRateStale } from './rateAge';

it.each([
  ['2027-01-02', false],
  ['2027-01-01', true],
])('rates of %s are stale on 2027-01-09: %s', (rateDate, expected) => {
  expect(isRateStale(rateDate, '2027-01-09')).toBe(expected);
});

it.each([
  ['no cache', true, null],
  ['a cache of 23 hours', false, { fetchedAt: '2027-01-08T13:00:00.000Z' }],
  ['a cache of 25 hours', true, { fetchedAt: '2027-01-08T11:00:00.000Z' }],
  [
    'a cache dated in the future',
    true,
    { fetchedAt: '2030-01-01T00:00:00.000Z' },
  ],
])('a refresh is due with %s: %s', (_, expected, rateCache) => {
  expect(isRateRefreshDue(rateCache, new Date('2027-01-09T12:00:00Z'))).toBe(
    expected,
  );
});
