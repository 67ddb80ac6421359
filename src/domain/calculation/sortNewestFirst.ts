import type { Calculation } from './Calculation';

/** Entries with the same `createdAt` keep their order. */
export function sortNewestFirst(calculations: Calculation[]): Calculation[] {
  return [...calculations].sort((first, second) => {
    if (first.createdAt === second.createdAt) {
      return 0;
    }
    return first.createdAt < second.createdAt ? 1 : -1;
  });
}
