import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';

const PARTITION_KEY = 'calculations:2026-12';
const DATA_KEYS = Object.keys(
  createTestServices({ fixture: 'active' }).storage.values,
).filter(key => key !== 'formatVersion');

function truncateText(text: string): string {
  return text.slice(0, Math.max(text.length - 20, 1));
}

async function createDamagedServices(key: string, damageText = truncateText) {
  const services = createTestServices({ fixture: 'active' });
  const intactData = (await launchStore(services)).getData();
  const damagedText = damageText(services.storage.values[key]);
  services.storage.values[key] = damagedText;
  return { services, intactData, damagedText };
}

function getBackupValues({ storage }): string[] {
  return Object.keys(storage.values)
    .filter(key => key.startsWith('backup:'))
    .map(key => storage.values[key]);
}

describe.each(DATA_KEYS)('with %s truncated', key => {
  it('opens and reports the damage', async () => {
    const { services } = await createDamagedServices(key);

    const store = await launchStore(services);

    expect(store.getState()).toMatchObject({
      loadStatus: 'loaded',
      hasDamagedData: true,
    });
  });

  it('backs up the damaged value', async () => {
    const { services, damagedText } = await createDamagedServices(key);

    await launchStore(services);

    expect(getBackupValues(services)).toEqual([damagedText]);
  });

  it('loads every other field unchanged', async () => {
    const { services, intactData } = await createDamagedServices(key);
    const [damagedField] = key.split(':');

    const store = await launchStore(services);

    expect({ ...store.getData(), [damagedField]: undefined }).toEqual({
      ...intactData,
      [damagedField]: undefined,
    });
  });
});

it.each([
  ['a truncated entry', truncateText],
  [
    'an entry with an invalid price',
    text => text.replace('"price":', '"price":-'),
  ],
  ['an entry with invalid JSON', text => text.replace('"price":', '"price"')],
])('loses only %s of a partition', async (_, damageText) => {
  const { services } = await createDamagedServices(PARTITION_KEY, damageText);

  const store = await launchStore(services);

  expect(store.getState().calculations).toHaveLength(56);
});

it('reports the damage only once', async () => {
  const { services } = await createDamagedServices(PARTITION_KEY);
  await launchStore(services);

  const store = await launchStore(services);

  expect(store.getState().hasDamagedData).toBe(false);
});

it('writes the backup with the next save when it fails at launch', async () => {
  const { services, damagedText } = await createDamagedServices('preferences');
  services.storage.outcome = 'writeError';
  const store = await launchStore(services);
  services.storage.outcome = 'success';

  await store.actions.setAppearance('dark');

  expect(getBackupValues(services)).toEqual([damagedText]);
});

it('treats a damaged crash-reporting choice as an opt-out', async () => {
  const { services } = await createDamagedServices('isCrashReportingEnabled');

  const store = await launchStore(services);

  expect(store.getState().isCrashReportingEnabled).toBe(false);
});
