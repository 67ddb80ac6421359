import { createFakeBilling } from './createFakeBilling';

const YEARLY_PRODUCT_ID = 'app.hourtag.premium.yearly';

it('has nothing to restore before a purchase', async () => {
  expect(await createFakeBilling().restore()).toEqual({
    type: 'nothingToRestore',
  });
});

it('restores the product of the initial entitlement', async () => {
  const billing = createFakeBilling({
    premium: true,
    productId: YEARLY_PRODUCT_ID,
  });

  expect(await billing.restore()).toEqual({
    type: 'purchased',
    productId: YEARLY_PRODUCT_ID,
  });
});

it.each(['cancelled', 'pending', 'error'] as const)(
  'grants nothing for the outcome %s',
  async outcome => {
    const billing = createFakeBilling();
    billing.outcome = outcome;

    await billing.buy(YEARLY_PRODUCT_ID);

    expect(await billing.getEntitlement()).toEqual({ premium: false });
  },
);

it('notifies subscribers when a pending purchase completes', async () => {
  const billing = createFakeBilling();
  const listener = jest.fn();
  billing.subscribeToEntitlement(listener);
  billing.outcome = 'pending';
  await billing.buy(YEARLY_PRODUCT_ID);

  billing.completePendingPurchase();

  expect(listener).toHaveBeenCalledWith({
    premium: true,
    productId: YEARLY_PRODUCT_ID,
  });
});

it('rejects an entitlement request while the store is unreachable', async () => {
  const billing = createFakeBilling();
  billing.connection = 'unreachable';

  await expect(billing.getEntitlement()).rejects.toThrow(
    'connection=unreachable',
  );
});
