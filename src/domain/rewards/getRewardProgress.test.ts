import { INITIAL_PROGRESS } from '../Progress';
import { getRewardProgress } from './getRewardProgress';
import type { RewardRule } from './RewardRule';

const REWARD: RewardRule = {
  id: 'streak-14',
  condition: { type: 'streak', threshold: 14 },
};

it('measures a streak reward by the best streak', () => {
  const progress = { ...INITIAL_PROGRESS, currentStreak: 1, bestStreak: 7 };

  expect(getRewardProgress(REWARD, progress)).toEqual({
    value: 7,
    threshold: 14,
    fraction: 0.5,
    isUnlocked: false,
  });
});

it('caps the progress at the threshold', () => {
  const progress = { ...INITIAL_PROGRESS, bestStreak: 30 };

  expect(getRewardProgress(REWARD, progress)).toMatchObject({
    value: 14,
    fraction: 1,
  });
});

it('reports a reward in unlockedRewardIds as unlocked', () => {
  const progress = { ...INITIAL_PROGRESS, unlockedRewardIds: ['streak-14'] };

  expect(getRewardProgress(REWARD, progress).isUnlocked).toBe(true);
});
