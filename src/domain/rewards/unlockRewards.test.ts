import { INITIAL_PROGRESS } from '../Progress';
import type { RewardRule } from './RewardRule';
import { unlockRewards } from './unlockRewards';

const REWARDS: RewardRule[] = [
  { id: 'streak-3', condition: { type: 'streak', threshold: 3 } },
  { id: 'points-50', condition: { type: 'points', threshold: 50 } },
  { id: 'scans-5', condition: { type: 'scans', threshold: 5 } },
];

it.each([
  [{ bestStreak: 2, points: 49, totalScanCount: 4 }, []],
  [{ bestStreak: 3 }, ['streak-3']],
  [{ points: 50 }, ['points-50']],
  [{ totalScanCount: 5 }, ['scans-5']],
  [{ bestStreak: 4, points: 60 }, ['streak-3', 'points-50']],
])('for %j, unlocks %j', (values, expectedIds) => {
  const progress = { ...INITIAL_PROGRESS, ...values };

  expect(unlockRewards(progress, REWARDS).newRewardIds).toEqual(expectedIds);
});

it('appends new rewards to those already unlocked', () => {
  const { progress } = unlockRewards(
    { ...INITIAL_PROGRESS, points: 50, unlockedRewardIds: ['scans-5'] },
    REWARDS,
  );

  expect(progress.unlockedRewardIds).toEqual(['scans-5', 'points-50']);
});

it('reports a reward as new only once', () => {
  const { progress } = unlockRewards(
    { ...INITIAL_PROGRESS, points: 50 },
    REWARDS,
  );

  expect(unlockRewards(progress, REWARDS).newRewardIds).toEqual([]);
});
