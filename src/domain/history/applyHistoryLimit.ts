import type { Calculation } from '../calculation/Calculation';

export const FREE_HISTORY_LIMIT = 30;

export interface VisibleHistory {
  visibleCalculations: Calculation[];
  /** The number of older entries that only Premium shows. */
  hiddenCount: number;
}

/** `calculations` must be sorted newest first. */
export function applyHistoryLimit(
  calculations: Calculation[],
  isPremium: boolean,
): VisibleHistory {
  const visibleCalculations = isPremium
    ? calculations
    : calculations.slice(0, FREE_HISTORY_LIMIT);
  return {
    visibleCalculations,
    hiddenCount: calculations.length - visibleCalculations.length,
  };
}
