import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { serializeAppData } from '../../src/storage/serializeChanges';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getPartitionKey,
} from '../../src/storage/storageKeys';
import {
  createFallibleStorage,
  type FallibleStorage,
} from '../fakes/createFallibleStorage';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { FIXTURES } from '../fixtures/fixtures';
import type { PreviewSettings } from './previewSettings';

const STORED_DATA_OVERRIDES = {
  damagedHistory: { [getPartitionKey('2020-01-01T00:00:00.000Z')]: '[{"id":' },
  damagedProfile: { profile: '{"currency":' },
  newerVersion: { [FORMAT_VERSION_KEY]: String(FORMAT_VERSION + 1) },
};

export const persistentStorage = createAsyncStorage('hourtag');

export function createPreviewStorage(
  { fixture, language, theme, storedData }: PreviewSettings,
  now: Date,
): FallibleStorage {
  if (!fixture && !language && !theme && !storedData) {
    return createFallibleStorage(persistentStorage);
  }

  const { profile, preferences, ...data } = FIXTURES[fixture ?? 'fresh'](now);
  return createMemoryStorage({
    ...serializeAppData({
      ...data,
      profile: profile && {
        ...profile,
        language: language ?? profile.language,
      },
      preferences: {
        ...preferences,
        appearance: theme ?? preferences.appearance,
      },
    }),
    ...(storedData && STORED_DATA_OVERRIDES[storedData]),
  });
}
