import { act } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';

describe.each([
  ['at launch', 'restartApp'],
  ['on return to the foreground', 'returnToForeground'],
] as const)('%s', (_description, methodName) => {
  it('removes a refunded Premium and keeps all other data', async () => {
    const app = await renderApp({ fixture: 'premium' });
    const previousData = await app.readStoredData();

    app.billing.ownedProductId = undefined;
    await app[methodName]();

    expect(await app.readStoredData()).toEqual({
      ...previousData,
      entitlement: { premium: false, verifiedAt: '2027-01-09T08:41:00.000Z' },
    });
  });

  it('keeps Premium when the store is unreachable', async () => {
    const app = await renderApp({ fixture: 'newSubscriber' });

    app.billing.connection = 'unreachable';
    await app[methodName]();

    expect((await app.readStoredData()).entitlement.premium).toBe(true);
  });

  it('grants a purchase that completed outside the app', async () => {
    const app = await renderApp();

    app.billing.ownedProductId = 'app.hourtag.premium.lifetime';
    await app[methodName]();

    expect((await app.readStoredData()).entitlement.premium).toBe(true);
  });
});

it('removes Premium when the store reports a refund to the running app', async () => {
  const app = await renderApp({ fixture: 'newSubscriber' });

  await act(async () => app.billing.refundPurchase());

  expect((await app.readStoredData()).entitlement.premium).toBe(false);
});
