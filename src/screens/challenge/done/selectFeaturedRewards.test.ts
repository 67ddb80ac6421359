import { selectFeaturedRewards } from './selectFeaturedRewards';

const FRACTIONS = { a: 0.1, b: 0.9, c: 0.5, d: 0.7 };

it.each([
  ['the closest rewards when none is unlocked', [], ['b', 'd', 'c']],
  ['the latest unlock before the closest rewards', ['c', 'a'], ['a', 'b', 'd']],
  [
    'the latest unlocks when none is locked',
    ['a', 'b', 'c', 'd'],
    ['d', 'c', 'b'],
  ],
])('selects %s', (_, unlockedRewardIds, expectedIds) => {
  const rewards = Object.entries(FRACTIONS).map(([id, fraction]) => ({
    id,
    fraction,
    isUnlocked: unlockedRewardIds.includes(id),
  }));

  const featuredRewards = selectFeaturedRewards(rewards, unlockedRewardIds, 3);

  expect(featuredRewards.map(({ id }) => id)).toEqual(expectedIds);
});
