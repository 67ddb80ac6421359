import { createTestServices } from '../../../test/support/createTestServices';
import { launchStore } from '../../../test/support/launchStore';

const PRODUCT_ID = 'app.hourtag.premium.lifetime';

it.each(['cancelled', 'pending', 'error'] as const)(
  'grants nothing for the purchase outcome %s',
  async outcome => {
    const services = createTestServices();
    const store = await launchStore(services);

    services.billing.outcome = outcome;
    await store.actions.buyPremium(PRODUCT_ID);

    expect(store.getState().entitlement.premium).toBe(false);
  },
);

it.each(['cancelled', 'pending', 'error'] as const)(
  'keeps Premium for the restore outcome %s',
  async outcome => {
    const services = createTestServices({ fixture: 'newSubscriber' });
    const store = await launchStore(services);

    services.billing.outcome = outcome;
    await store.actions.restorePurchases();

    expect(store.getState().entitlement.premium).toBe(true);
  },
);

it('ignores a verification response that is older than a purchase', async () => {
  const services = createTestServices();
  const store = await launchStore(services);
  let resolveEntitlement;
  services.billing.getEntitlement = () =>
    new Promise(resolve => {
      resolveEntitlement = resolve;
    });

  const verification = store.actions.verifyEntitlement();
  await store.actions.buyPremium(PRODUCT_ID);
  resolveEntitlement({ premium: false });
  await verification;

  expect(store.getState().entitlement.premium).toBe(true);
});

describe('a pending purchase', () => {
  const OTHER_PRODUCT_ID = 'app.hourtag.premium.yearly';

  async function startPendingPurchase(storageOutcome = 'success') {
    const services = createTestServices();
    const store = await launchStore(services);
    services.billing.outcome = 'pending';
    services.storage.outcome = storageOutcome;
    await store.actions.buyPremium(PRODUCT_ID);
    services.billing.outcome = 'purchased';
    return { services, store };
  }

  it.each(['verifyEntitlement', 'restorePurchases', 'deleteAllData'])(
    'blocks the other product after %s',
    async actionName => {
      const { services, store } = await startPendingPurchase();
      await store.actions[actionName]();

      await store.actions.buyPremium(OTHER_PRODUCT_ID);

      expect(services.billing.ownedProductId).toBeUndefined();
    },
  );

  it('blocks the other product when its write fails', async () => {
    const { services, store } = await startPendingPurchase('writeError');

    await store.actions.buyPremium(OTHER_PRODUCT_ID);

    expect(services.billing.ownedProductId).toBeUndefined();
  });

  it('is not stored when the store can list pending purchases', async () => {
    const services = createTestServices();
    const store = await launchStore(services);
    services.billing.canListPendingPurchases = true;
    services.billing.outcome = 'pending';

    await store.actions.buyPremium(PRODUCT_ID);

    expect(store.getState().entitlement.pendingPurchase).toBeUndefined();
  });

  it('is removed when Premium starts', async () => {
    const { store } = await startPendingPurchase();

    await store.actions.saveEntitlement({
      premium: true,
      productId: PRODUCT_ID,
    });

    expect(store.getState().entitlement.pendingPurchase).toBeUndefined();
  });
});

describe('a purchase whose write fails', () => {
  async function buyWithWriteError() {
    const services = createTestServices();
    const store = await launchStore(services);
    services.storage.outcome = 'writeError';
    await store.actions.buyPremium(PRODUCT_ID);
    services.storage.outcome = 'success';
    return { services, store };
  }

  it('grants Premium in memory', async () => {
    const { store } = await buyWithWriteError();

    expect(store.getState().entitlement.premium).toBe(true);
  });

  it('is stored by the next verification', async () => {
    const { services, store } = await buyWithWriteError();

    await store.actions.verifyEntitlement();

    expect((await launchStore(services)).getState().entitlement.premium).toBe(
      true,
    );
  });
});
