import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';
import formatVersion1 from './formatVersion1.json';

function createServicesWithValues(values) {
  const entries = Object.entries(values).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return {
    ...createTestServices(),
    storage: createMemoryStorage(Object.fromEntries(entries)),
  };
}

it('loads every field of format version 1', async () => {
  const {
    formatVersion,
    'calculations:2027-01': januaryEntries,
    'calculations:2026-12': decemberEntries,
    ...records
  } = formatVersion1;

  const store = await launchStore(createServicesWithValues(formatVersion1));

  expect(formatVersion).toBe(1);
  expect(store.getData()).toEqual({
    ...records,
    calculations: [...januaryEntries, ...decemberEntries],
  });
});

describe('with a newer format version', () => {
  const NEWER_VALUES = { formatVersion: 2, profile: { shape: 'unknown' } };

  it('reports the newer version', async () => {
    const store = await launchStore(createServicesWithValues(NEWER_VALUES));

    expect(store.getState().loadStatus).toBe('newerVersion');
  });

  it('refuses to write', async () => {
    const services = createServicesWithValues(NEWER_VALUES);
    const store = await launchStore(services);

    await expect(store.actions.setAppearance('dark')).rejects.toThrow(
      'newerVersion',
    );

    expect(services.storage.values).toEqual({
      formatVersion: '2',
      profile: '{"shape":"unknown"}',
    });
  });
});
