import { createTestServices } from '../../../test/support/createTestServices';
import { launchStore } from '../../../test/support/launchStore';

const PRICE = { source: 'manual', price: 150, currency: 'EUR' };

it('keeps both of two concurrent entries', async () => {
  const store = await launchStore(createTestServices());

  await Promise.all([
    store.actions.addCalculation(PRICE),
    store.actions.addCalculation({ ...PRICE, price: 20 }),
  ]);

  expect(store.getState().calculations.map(({ price }) => price)).toEqual([
    20, 150,
  ]);
});

it('writes only the partition of the new entry', async () => {
  const services = createTestServices({ fixture: 'active' });
  const store = await launchStore(services);
  const setMany = jest.spyOn(services.storage, 'setMany');

  await store.actions.addCalculation(PRICE);

  const writtenKeys = Object.keys(setMany.mock.calls[0][0]);
  expect(writtenKeys.filter(key => key.startsWith('calculations'))).toEqual([
    'calculations:2027-01',
  ]);
});

it('leaves a saved entry unchanged when the salary changes', async () => {
  const store = await launchStore(createTestServices());
  await store.actions.addCalculation(PRICE);

  await store.actions.updateProfile({ payAmount: 6000 });

  expect(store.getState().calculations).toMatchObject([
    { minutes: expect.closeTo(520), profileSnapshot: { monthlySalary: 3000 } },
  ]);
});

it('rejects a foreign price without a rate cache', async () => {
  const store = await launchStore(createTestServices());

  await expect(
    store.actions.addCalculation({ ...PRICE, currency: 'USD' }),
  ).rejects.toThrow('no rate from USD to EUR');
});

it('lists each recent foreign currency once, most recent first', async () => {
  const store = await launchStore(
    createTestServices({ fixture: 'staleRates' }),
  );

  for (const currency of ['USD', 'JPY', 'EUR', 'USD']) {
    await store.actions.addCalculation({ ...PRICE, currency });
  }

  expect(store.getState().preferences.recentCurrencies).toEqual(['USD', 'JPY']);
});

it('repeats no recent phrase across restarts and Clear all', async () => {
  const services = createTestServices();
  const phraseIds = new Set();

  for (let launchCount = 0; launchCount < 8; launchCount += 1) {
    const store = await launchStore(services);
    phraseIds.add(
      (await store.actions.addCalculation({ ...PRICE, price: 1e12 })).phraseId,
    );
    await store.actions.clearCalculations();
  }

  expect(phraseIds.size).toBe(8);
});
