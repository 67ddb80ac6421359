import { createStoreBilling } from './createStoreBilling';
import type { NativePurchase } from './NativeBilling';

const LIFETIME = { productId: 'lifetime', isPending: false };
const PENDING_LIFETIME = { productId: 'lifetime', isPending: true };
const YEARLY = { productId: 'yearly', isPending: false };
const UNKNOWN_PRODUCT = { productId: 'other', isPending: false };
const STORE_ERROR = new Error('responseCode=2');

function setUpBilling(purchases: NativePurchase[] = []) {
  const handlers = new Set<() => unknown>();
  const billingModule = {
    getProduct: jest.fn(),
    purchaseProduct: jest.fn().mockResolvedValue('purchased'),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    syncPurchases: jest.fn().mockResolvedValue(true),
    onPurchasesChanged(handler: () => unknown) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  };
  return {
    billingModule,
    billing: createStoreBilling(billingModule, ['lifetime', 'yearly']),
    emitPurchasesChanged: () =>
      Promise.all([...handlers].map(handler => handler())),
  };
}

describe('getProduct', () => {
  it("returns the store's price with the product id", async () => {
    const { billing, billingModule } = setUpBilling();
    billingModule.getProduct.mockResolvedValue({
      displayPrice: '9,99 €',
      amount: 9.99,
      currency: 'EUR',
    });

    expect(await billing.getProduct('yearly')).toEqual({
      productId: 'yearly',
      displayPrice: '9,99 €',
      amount: 9.99,
      currency: 'EUR',
    });
  });

  it('rejects on a store error', async () => {
    const { billing, billingModule } = setUpBilling();
    billingModule.getProduct.mockRejectedValue(STORE_ERROR);

    await expect(billing.getProduct('yearly')).rejects.toBe(STORE_ERROR);
  });
});

describe('buy', () => {
  it.each([
    ['purchased', { type: 'purchased', productId: 'lifetime' }],
    ['pending', { type: 'pending' }],
    ['cancelled', { type: 'cancelled' }],
  ])('maps the status %s to its outcome', async (status, expectedOutcome) => {
    const { billing, billingModule } = setUpBilling();
    billingModule.purchaseProduct.mockResolvedValue(status);

    expect(await billing.buy('lifetime')).toEqual(expectedOutcome);
  });

  it.each([
    ['completed', [LIFETIME], { type: 'purchased', productId: 'lifetime' }],
    ['pending', [PENDING_LIFETIME], { type: 'pending' }],
    ['not listed', [], { type: 'error' }],
  ])(
    'looks up an already owned product whose purchase is %s',
    async (_description, purchases, expectedOutcome) => {
      const { billing, billingModule } = setUpBilling(purchases);
      billingModule.getPurchases.mockResolvedValueOnce([]);
      billingModule.purchaseProduct.mockResolvedValue('alreadyOwned');

      expect(await billing.buy('lifetime')).toEqual(expectedOutcome);
    },
  );

  it.each([
    ['pending', PENDING_LIFETIME],
    ['completed', LIFETIME],
  ])('charges nothing while the other plan is %s', async (_state, purchase) => {
    const { billing, billingModule } = setUpBilling([purchase]);

    await billing.buy('yearly');

    expect(billingModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it('returns the error outcome on a store error', async () => {
    const { billing, billingModule } = setUpBilling();
    billingModule.purchaseProduct.mockRejectedValue(STORE_ERROR);

    expect(await billing.buy('lifetime')).toEqual({ type: 'error' });
  });

  it('starts one purchase for two concurrent calls', async () => {
    const { billing, billingModule } = setUpBilling();

    await Promise.all([billing.buy('lifetime'), billing.buy('lifetime')]);

    expect(billingModule.purchaseProduct.mock.calls).toEqual([['lifetime']]);
  });

  it('starts a new purchase after a failed one', async () => {
    const { billing, billingModule } = setUpBilling();
    billingModule.purchaseProduct.mockRejectedValueOnce(STORE_ERROR);
    await billing.buy('lifetime');

    expect(await billing.buy('yearly')).toEqual({
      type: 'purchased',
      productId: 'yearly',
    });
  });
});

describe('restore', () => {
  it.each([
    [
      'a completed purchase',
      [YEARLY],
      { type: 'purchased', productId: 'yearly' },
    ],
    ['a pending purchase', [PENDING_LIFETIME], { type: 'pending' }],
    ['no purchase', [], { type: 'nothingToRestore' }],
  ])(
    'maps %s to its outcome',
    async (_description, purchases, expectedOutcome) => {
      expect(await setUpBilling(purchases).billing.restore()).toEqual(
        expectedOutcome,
      );
    },
  );

  it('returns the cancelled outcome when the user cancels the sign-in', async () => {
    const { billing, billingModule } = setUpBilling();
    billingModule.syncPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toEqual({ type: 'cancelled' });
  });

  it.each(['syncPurchases', 'getPurchases'] as const)(
    'returns the error outcome when %s fails',
    async methodName => {
      const { billing, billingModule } = setUpBilling();
      billingModule[methodName].mockRejectedValue(STORE_ERROR);

      expect(await billing.restore()).toEqual({ type: 'error' });
    },
  );
});

describe('getEntitlement', () => {
  it.each([
    ['a subscription', [YEARLY], 'yearly'],
    [
      'the lifetime product in preference to a subscription',
      [YEARLY, LIFETIME],
      'lifetime',
    ],
    [
      'a subscription while another purchase is pending',
      [PENDING_LIFETIME, YEARLY],
      'yearly',
    ],
  ])('grants Premium for %s', async (_description, purchases, productId) => {
    expect(await setUpBilling(purchases).billing.getEntitlement()).toEqual({
      premium: true,
      productId,
    });
  });

  it.each([
    ['an empty purchase list', []],
    ['a pending purchase', [PENDING_LIFETIME]],
    ['an unknown product', [UNKNOWN_PRODUCT]],
  ])('denies Premium for %s', async (_description, purchases) => {
    expect(await setUpBilling(purchases).billing.getEntitlement()).toEqual({
      premium: false,
    });
  });

  it('rejects on a store error', async () => {
    const { billing, billingModule } = setUpBilling();
    billingModule.getPurchases.mockRejectedValue(STORE_ERROR);

    await expect(billing.getEntitlement()).rejects.toBe(STORE_ERROR);
  });

  it('never prompts for a sign-in', async () => {
    const { billing, billingModule } = setUpBilling();

    await billing.getEntitlement();

    expect(billingModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('subscribeToEntitlement', () => {
  it.each([
    [
      'a purchase that completes later',
      [LIFETIME],
      { premium: true, productId: 'lifetime' },
    ],
    ['a refund', [], { premium: false }],
  ])('reports %s', async (_description, purchases, expectedEntitlement) => {
    const { billing, emitPurchasesChanged } = setUpBilling(purchases);
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener);

    await emitPurchasesChanged();

    expect(listener.mock.calls).toEqual([[expectedEntitlement]]);
  });

  it('reports nothing on a store error', async () => {
    const { billing, billingModule, emitPurchasesChanged } = setUpBilling();
    billingModule.getPurchases.mockRejectedValue(STORE_ERROR);
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener);

    await emitPurchasesChanged();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const { billing, emitPurchasesChanged } = setUpBilling([LIFETIME]);
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToEntitlement(listener);

    unsubscribe();
    await emitPurchasesChanged();

    expect(listener).not.toHaveBeenCalled();
  });
});
