import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export const STORAGE_OUTCOMES = ['success', 'readError', 'writeError'] as const;

export interface FallibleStorage extends KeyValueStorage {
  outcome: (typeof STORAGE_OUTCOMES)[number];
}

/** Passes each call to `storage`, unless `outcome` makes its kind of call fail. */
export function createFallibleStorage(
  storage: KeyValueStorage,
): FallibleStorage {
  function throwIfOutcome(outcome: FallibleStorage['outcome']): void {
    if (fallibleStorage.outcome === outcome) {
      throw new Error(`Simulated storage failure: outcome=${outcome}`);
    }
  }

  const fallibleStorage: FallibleStorage = {
    outcome: 'success',
    async getAllKeys() {
      throwIfOutcome('readError');
      return storage.getAllKeys();
    },
    async getMany(keys) {
      throwIfOutcome('readError');
      return storage.getMany(keys);
    },
    async setMany(entries) {
      throwIfOutcome('writeError');
      return storage.setMany(entries);
    },
    async clear() {
      throwIfOutcome('writeError');
      return storage.clear();
    },
    async removeMany(keys) {
      throwIfOutcome('writeError');
      return storage.removeMany(keys);
    },
  };
  return fallibleStorage;
}
