import { REWARDS, type Reward } from '../../data/rewardItems';
import type { RewardProgress } from '../../domain/rewards/getRewardProgress';
import { listRewardStatuses } from '../../domain/rewards/listRewardStatuses';
import { useAppStore } from '../../hooks/useAppStore';
import { useStreak } from '../../hooks/useStreak';
import { useToday } from '../../hooks/useToday';

export type RewardStatus = Reward & RewardProgress;

export function useRewardStatuses(): RewardStatus[] {
  const progress = useAppStore(state => state.progress);
  const streak = useStreak(useToday());
  return listRewardStatuses(REWARDS, progress, streak);
}
