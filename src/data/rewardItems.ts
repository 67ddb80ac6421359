import type { LocalizedText } from '../domain/Language';
import type { RewardRule } from '../domain/rewards/RewardRule';
import type { IllustrationName } from '../ui/illustrations';
import rewards from './rewards.json';

export interface Reward extends RewardRule {
  title: LocalizedText;
  illustration: IllustrationName;
}

/** In display order. A JSON import has no literal types, so the tests check the union fields. */
export const REWARDS = rewards as readonly Reward[];

export function findReward(id: string): Reward | undefined {
  return REWARDS.find(reward => reward.id === id);
}
