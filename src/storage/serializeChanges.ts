import type { Calculation } from '../domain/calculation/Calculation';
import { INITIAL_APP_DATA, type AppData } from './AppData';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getPartitionKey,
} from './storageKeys';
import { serializeList } from './storedValues';

export type StorageEntries = Record<string, string>;

/** Calculations are immutable, so a changed one is a new object. */
function findChangedPartitionKeys(
  previous: Calculation[],
  next: Calculation[],
): Set<string> {
  const previousSet = new Set(previous);
  const nextSet = new Set(next);
  const changedCalculations = [
    ...previous.filter(calculation => !nextSet.has(calculation)),
    ...next.filter(calculation => !previousSet.has(calculation)),
  ];
  return new Set(
    changedCalculations.map(({ createdAt }) => getPartitionKey(createdAt)),
  );
}

function groupChangedPartitions(
  previous: Calculation[],
  next: Calculation[],
): Map<string, Calculation[]> {
  const partitions = new Map<string, Calculation[]>();
  for (const key of findChangedPartitionKeys(previous, next)) {
    partitions.set(key, []);
  }
  for (const calculation of next) {
    partitions.get(getPartitionKey(calculation.createdAt))?.push(calculation);
  }
  return partitions;
}

/** Returns the one batch that stores `changes` on top of `currentData`. */
export function serializeChanges(
  currentData: AppData,
  changes: Partial<AppData>,
): StorageEntries {
  const { calculations, challengeAttempts, ...records } = changes;
  const entries: StorageEntries = {
    [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
  };
  for (const [key, record] of Object.entries(records)) {
    entries[key] = JSON.stringify(record);
  }
  if (challengeAttempts) {
    entries.challengeAttempts = serializeList(challengeAttempts);
  }
  if (calculations) {
    for (const [key, partition] of groupChangedPartitions(
      currentData.calculations,
      calculations,
    )) {
      entries[key] = serializeList(partition);
    }
  }
  return entries;
}

export function serializeAppData(data: AppData): StorageEntries {
  return serializeChanges(INITIAL_APP_DATA, data);
}
