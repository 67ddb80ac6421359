import type { Progress } from '../Progress';
import type { RewardConditionType, RewardRule } from './RewardRule';

export interface RewardProgress {
  /** The best streak, the points or the scan count, capped at `threshold`. */
  value: number;
  threshold: number;
  /** Between 0 and 1. */
  fraction: number;
  isUnlocked: boolean;
}

function getConditionValue(
  type: RewardConditionType,
  progress: Progress,
): number {
  switch (type) {
    case 'streak':
      return progress.bestStreak;
    case 'points':
      return progress.points;
    case 'scans':
      return progress.totalScanCount;
  }
}

export function getRewardProgress(
  { id, condition: { type, threshold } }: RewardRule,
  progress: Progress,
): RewardProgress {
  const value = Math.min(getConditionValue(type, progress), threshold);
  return {
    value,
    threshold,
    fraction: value / threshold,
    isUnlocked: progress.unlockedRewardIds.includes(id),
  };
}
