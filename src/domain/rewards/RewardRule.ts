export type RewardConditionType = 'streak' | 'points' | 'scans';

interface RewardCondition {
  type: RewardConditionType;
  threshold: number;
}

/** The part of a reward that decides when it unlocks. */
export interface RewardRule {
  id: string;
  condition: RewardCondition;
}
