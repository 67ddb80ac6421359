import type { z } from 'zod';
import { sortNewestFirst } from '../domain/calculation/sortNewestFirst';
import { INITIAL_APP_DATA, type AppData, type AppRecords } from './AppData';
import {
  calculationSchema,
  challengeAttemptSchema,
  recordSchemas,
} from './recordSchemas';
import type { StorageEntries } from './serializeChanges';
import { isPartitionKey } from './storageKeys';
import { parseList, parseRecord, serializeList } from './storedValues';

// An unreadable crash-reporting choice may have been an opt-out.
const DAMAGED_RECORD_REPLACEMENTS: AppRecords = {
  ...INITIAL_APP_DATA,
  isCrashReportingEnabled: false,
};

interface ParsedAppData {
  data: AppData;
  /** A valid value for each key whose stored value is damaged. */
  replacementEntries: StorageEntries;
}

export function parseAppData(
  entries: Record<string, string | null>,
): ParsedAppData {
  const replacementEntries: StorageEntries = {};

  function readRecord<Key extends keyof AppRecords>(key: Key): AppRecords[Key] {
    const text = entries[key];
    if (typeof text !== 'string') {
      return INITIAL_APP_DATA[key];
    }
    const record = parseRecord(text, recordSchemas[key]);
    if (record !== undefined) {
      return record;
    }
    replacementEntries[key] = JSON.stringify(DAMAGED_RECORD_REPLACEMENTS[key]);
    return DAMAGED_RECORD_REPLACEMENTS[key];
  }

  function readList<Item>(key: string, itemSchema: z.ZodType<Item>): Item[] {
    const { items, isDamaged } = parseList(entries[key] ?? '[]', itemSchema);
    if (isDamaged) {
      replacementEntries[key] = serializeList(items);
    }
    return items;
  }

  const partitionKeys = Object.keys(entries).filter(isPartitionKey);
  const data: AppData = {
    profile: readRecord('profile'),
    preferences: readRecord('preferences'),
    progress: readRecord('progress'),
    savingsGoal: readRecord('savingsGoal'),
    rateCache: readRecord('rateCache'),
    ratesFailureDate: readRecord('ratesFailureDate'),
    entitlement: readRecord('entitlement'),
    scanCounter: readRecord('scanCounter'),
    isCrashReportingEnabled: readRecord('isCrashReportingEnabled'),
    pendingCrashReport: readRecord('pendingCrashReport'),
    challengeAttempts: readList('challengeAttempts', challengeAttemptSchema),
    calculations: sortNewestFirst(
      partitionKeys.flatMap(key => readList(key, calculationSchema)),
    ),
  };
  return { data, replacementEntries };
}
