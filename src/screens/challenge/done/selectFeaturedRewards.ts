import type { RewardStatus } from '../../../components/reward/useRewardStatuses';

/**
 * Returns the latest unlocked reward, then the locked ones that are closest to unlocking. Earlier
 * unlocks make up `count` when too few are locked. `unlockedRewardIds` is in unlock order.
 */
export function selectFeaturedRewards(
  rewards: RewardStatus[],
  unlockedRewardIds: string[],
  count: number,
): RewardStatus[] {
  const unlockedRewards = unlockedRewardIds
    .flatMap(id => rewards.filter(reward => reward.id === id))
    .reverse();
  const lockedRewards = rewards
    .filter(reward => !reward.isUnlocked)
    .sort((first, second) => second.fraction - first.fraction);
  return [
    ...unlockedRewards.slice(0, 1),
    ...lockedRewards,
    ...unlockedRewards.slice(1),
  ].slice(0, count);
}
