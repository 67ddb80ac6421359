import type { Timestamp } from '../domain/dates/LocalDate';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

const PARTITION_KEY_PREFIX = 'calculations:';
const BACKUP_KEY_PREFIX = 'backup:';

/** History is partitioned by UTC month, so the cost of a save does not grow with its length. */
export function getPartitionKey(createdAt: Timestamp): string {
  return PARTITION_KEY_PREFIX + createdAt.slice(0, 'YYYY-MM'.length);
}

export function isPartitionKey(key: string): boolean {
  return key.startsWith(PARTITION_KEY_PREFIX);
}

export function getBackupKey(key: string, now: Date): string {
  return `${BACKUP_KEY_PREFIX}${now.toISOString()}:${key}`;
}

export function isBackupKey(key: string): boolean {
  return key.startsWith(BACKUP_KEY_PREFIX);
}
