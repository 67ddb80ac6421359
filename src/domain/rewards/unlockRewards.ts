import type { Progress } from '../Progress';
import { getRewardProgress } from './getRewardProgress';
import type { RewardRule } from './RewardRule';

interface UnlockResult {
  progress: Progress;
  /** The rewards that this call unlocked, in the order of `rewards`. */
  newRewardIds: string[];
}

function canUnlockReward(reward: RewardRule, progress: Progress): boolean {
  const { value, threshold, isUnlocked } = getRewardProgress(reward, progress);
  return !isUnlocked && value >= threshold;
}

export function unlockRewards(
  progress: Progress,
  rewards: readonly RewardRule[],
): UnlockResult {
  const newRewardIds = rewards
    .filter(reward => canUnlockReward(reward, progress))
    .map(reward => reward.id);
  return {
    progress: {
      ...progress,
      unlockedRewardIds: [...progress.unlockedRewardIds, ...newRewardIds],
    },
    newRewardIds,
  };
}
