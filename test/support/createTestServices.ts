import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createSharedFakes } from '../../dev/fakes/createSharedFakes';
import { FIXTURES } from '../../dev/fixtures/fixtures';
import type { AppData } from '../../src/storage/AppData';
import { serializeAppData } from '../../src/storage/serializeChanges';
import { createFakeCamera } from '../fakes/createFakeCamera';
import { createFakeRecognizer } from '../fakes/createFakeRecognizer';
import { DEFAULT_TIME } from './defaultTime';

export interface InitialState {
  fixture?: keyof typeof FIXTURES;
  /** Replaces fields of the fixture. */
  data?: Partial<AppData>;
  /** A string without an offset is local time. */
  now?: Date | string;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns a fake for each service, with the initial state already in storage. */
export function createTestServices({
  fixture = 'onboarded',
  data,
  now = DEFAULT_TIME,
}: InitialState = {}) {
  const clock = createFakeClock(new Date(now));
  const appData = { ...FIXTURES[fixture](clock.getCurrentTime()), ...data };
  return {
    ...createSharedFakes(clock, appData.entitlement),
    camera: createFakeCamera(),
    clock,
    recognizer: createFakeRecognizer(),
    storage: createMemoryStorage(serializeAppData(appData)),
  };
}
