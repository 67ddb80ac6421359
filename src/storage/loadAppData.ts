import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import type { AppData } from './AppData';
import { parseAppData } from './parseAppData';
import type { StorageEntries } from './serializeChanges';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getBackupKey,
  isBackupKey,
} from './storageKeys';

type LoadResult =
  | { status: 'newerVersion' }
  | {
      status: 'loaded';
      data: AppData;
      damagedKeys: string[];
      /** The batch that backs up each damaged value and replaces it with a valid one. */
      repairEntries: StorageEntries;
    };

/** Reads and validates all stored data. It writes nothing, and rejects when a read fails. */
export async function loadAppData(
  storage: KeyValueStorage,
  now: Date,
): Promise<LoadResult> {
  const keys = await storage.getAllKeys();
  const entries = await storage.getMany(keys.filter(key => !isBackupKey(key)));
  if (Number(entries[FORMAT_VERSION_KEY]) > FORMAT_VERSION) {
    return { status: 'newerVersion' };
  }

  const { data, replacementEntries } = parseAppData(entries);
  const damagedKeys = Object.keys(replacementEntries);
  const backupEntries = Object.fromEntries(
    damagedKeys.map(key => [getBackupKey(key, now), entries[key] ?? '']),
  );
  return {
    status: 'loaded',
    data,
    damagedKeys,
    repairEntries: { ...backupEntries, ...replacementEntries },
  };
}
