import type { LocalDate } from '../dates/LocalDate';

export const FREE_DAILY_SCAN_LIMIT = 5;

export interface ScanCounter {
  date: LocalDate;
  count: number;
}

export function getScanCount(
  scanCounter: ScanCounter | null,
  date: LocalDate,
): number {
  return scanCounter?.date === date ? scanCounter.count : 0;
}

export function getRemainingFreeScanCount(
  scanCounter: ScanCounter | null,
  date: LocalDate,
): number {
  return Math.max(0, FREE_DAILY_SCAN_LIMIT - getScanCount(scanCounter, date));
}
