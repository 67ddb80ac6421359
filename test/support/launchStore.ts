import { INITIAL_APP_DATA } from '../../src/storage/AppData';
import { createAppStore } from '../../src/store/createAppStore';
import type { TestServices } from './createTestServices';

/** Hydrates a new store on `services`, as a launch does, without rendering anything. */
export async function launchStore(services: TestServices) {
  const store = createAppStore(services, { language: 'en', country: 'DE' });
  await store.actions.hydrate();
  return {
    ...store,
    /** The part of the state that is stored. */
    getData: () =>
      Object.fromEntries(
        Object.keys(INITIAL_APP_DATA).map(key => [key, store.getState()[key]]),
      ),
  };
}
