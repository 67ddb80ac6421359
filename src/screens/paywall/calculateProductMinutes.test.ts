import { createProfile } from '../../../dev/fixtures/createProfile';
import { calculateProductMinutes } from './calculateProductMinutes';

const RATE_CACHE = {
  base: 'EUR',
  date: '2099-01-01',
  rates: { USD: 2 },
  fetchedAt: '2099-01-01T08:00:00.000Z',
};

it('returns 520 minutes for 150 in the profile currency', () => {
  expect(
    calculateProductMinutes(
      { amount: 150, currency: 'EUR' },
      createProfile(),
      null,
    ),
  ).toBeCloseTo(520);
});

it('converts a store price in another currency', () => {
  expect(
    calculateProductMinutes(
      { amount: 300, currency: 'USD' },
      createProfile(),
      RATE_CACHE,
    ),
  ).toBeCloseTo(520);
});

it('returns undefined for a currency without a rate', () => {
  expect(
    calculateProductMinutes(
      { amount: 150, currency: 'XTS' },
      createProfile(),
      RATE_CACHE,
    ),
  ).toBeUndefined();
});
