import type { Progress } from '../Progress';
import { getRewardProgress, type RewardProgress } from './getRewardProgress';
import type { RewardRule } from './RewardRule';

/**
 * Returns each reward with its progress, unlocked ones first. Progress toward a streak reward is
 * `currentStreak`, because a streak that has lapsed can no longer reach the threshold.
 */
export function listRewardStatuses<Rule extends RewardRule>(
  rewards: readonly Rule[],
  progress: Progress,
  currentStreak: number,
): (Rule & RewardProgress)[] {
  const currentProgress = { ...progress, bestStreak: currentStreak };
  return rewards
    .map(reward => ({
      ...reward,
      ...getRewardProgress(reward, currentProgress),
    }))
    .sort(
      (first, second) => Number(second.isUnlocked) - Number(first.isUnlocked),
    );
}
