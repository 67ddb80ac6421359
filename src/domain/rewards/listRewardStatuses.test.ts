import { INITIAL_PROGRESS } from '../Progress';
import { listRewardStatuses } from './listRewardStatuses';

const REWARDS = [
  { id: 'streak-7', condition: { type: 'streak', threshold: 7 } },
  { id: 'scans-5', condition: { type: 'scans', threshold: 5 } },
  { id: 'points-50', condition: { type: 'points', threshold: 50 } },
];

it('lists unlocked rewards first and otherwise keeps the order', () => {
  const progress = { ...INITIAL_PROGRESS, unlockedRewardIds: ['points-50'] };

  const statuses = listRewardStatuses(REWARDS, progress, 0);

  expect(statuses.map(({ id }) => id)).toEqual([
    'points-50',
    'streak-7',
    'scans-5',
  ]);
});

it('measures a streak reward by the current streak, not the best', () => {
  const progress = { ...INITIAL_PROGRESS, bestStreak: 6 };

  const [status] = listRewardStatuses(REWARDS, progress, 2);

  expect(status).toMatchObject({ id: 'streak-7', value: 2 });
});
