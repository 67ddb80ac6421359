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

    expect(store.getState().entitlement).toEqual({ premium: false });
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
