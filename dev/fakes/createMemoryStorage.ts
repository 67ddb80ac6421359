import {
  createFallibleStorage,
  type FallibleStorage,
} from './createFallibleStorage';

interface MemoryStorage extends FallibleStorage {
  readonly values: Record<string, string>;
}

export function createMemoryStorage(
  initialValues: Record<string, string> = {},
): MemoryStorage {
  const values = { ...initialValues };
  const storage = createFallibleStorage({
    async getAllKeys() {
      return Object.keys(values);
    },
    async getMany(keys) {
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    async setMany(entries) {
      Object.assign(values, entries);
    },
    async clear() {
      Object.keys(values).forEach(key => delete values[key]);
    },
    async removeMany(keys) {
      keys.forEach(key => delete values[key]);
    },
  });
  return Object.assign(storage, { values });
}
