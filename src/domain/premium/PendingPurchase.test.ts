import { getPendingProductId } from './PendingPurchase';

const PENDING_PURCHASE = {
  productId: 'yearly',
  requestedAt: '2027-01-09T10:00:00.000Z',
};

it.each([
  ['just under 24 hours later', '2027-01-10T09:59Z', 'yearly'],
  ['24 hours later', '2027-01-10T10:00Z', undefined],
  ['with the clock set back an hour', '2027-01-09T09:00Z', 'yearly'],
  ['with the clock set back a year', '2026-01-09T10:00Z', undefined],
])('%s, at %s, returns %s', (_description, time, expectedProductId) => {
  expect(getPendingProductId(PENDING_PURCHASE, new Date(time))).toBe(
    expectedProductId,
  );
});
