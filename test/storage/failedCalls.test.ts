import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';
import { OTHER_ACTION_NAMES, STORE_OPERATIONS } from './storeOperations';

async function launchActiveStore() {
  const services = createTestServices({ fixture: 'active' });
  return { services, store: await launchStore(services) };
}

it('has an operation for each store action', async () => {
  const { store } = await launchActiveStore();

  const missingNames = Object.keys(store.actions).filter(
    name => !(name in STORE_OPERATIONS) && !OTHER_ACTION_NAMES.includes(name),
  );

  expect(missingNames).toEqual([]);
});

describe.each(Object.entries(STORE_OPERATIONS))('%s', (_, runOperation) => {
  it('writes one batch', async () => {
    const { services, store } = await launchActiveStore();
    const setMany = jest.spyOn(services.storage, 'setMany');

    await runOperation(store, services);

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('has the same data after a restart', async () => {
    const { services, store } = await launchActiveStore();

    await runOperation(store, services);

    expect((await launchStore(services)).getData()).toEqual(store.getData());
  });

  it('rejects and changes nothing when the write fails', async () => {
    const { services, store } = await launchActiveStore();
    const initialData = store.getData();
    services.storage.outcome = 'writeError';

    await expect(runOperation(store, services)).rejects.toThrow('writeError');

    expect(store.getData()).toEqual(initialData);
  });
});

describe.each(['getAllKeys', 'getMany'])('when %s fails at launch', method => {
  function launchWithFailedRead() {
    const services = createTestServices({ fixture: 'active' });
    jest
      .spyOn(services.storage, method)
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    return launchStore(services);
  }

  it('refuses to write over the unread data', async () => {
    const store = await launchWithFailedRead();

    await expect(store.actions.setAppearance('dark')).rejects.toThrow(
      '"failed"',
    );
  });

  it('loads everything on a retry', async () => {
    const store = await launchWithFailedRead();

    await store.actions.hydrate();

    expect(store.getState().calculations).toHaveLength(57);
  });
});

it('deleteAllData changes nothing when getAllKeys fails', async () => {
  const { services, store } = await launchActiveStore();
  const initialValues = { ...services.storage.values };
  services.storage.outcome = 'readError';

  await expect(store.actions.deleteAllData()).rejects.toThrow('readError');

  expect(services.storage.values).toEqual(initialValues);
});

it('deleteAllData leaves no salary in storage when removeMany fails', async () => {
  const { services, store } = await launchActiveStore();
  jest
    .spyOn(services.storage, 'removeMany')
    .mockRejectedValue(new Error('SQLITE_BUSY'));

  await store.actions.deleteAllData();

  expect(Object.values(services.storage.values).join()).not.toContain(
    'monthlySalary',
  );
});

it('refreshRates reports a failure when the write fails', async () => {
  const { services, store } = await launchActiveStore();
  services.storage.outcome = 'writeError';

  expect(await store.actions.refreshRates()).toBe('failed');
});
