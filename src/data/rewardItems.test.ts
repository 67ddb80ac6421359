import { LANGUAGES } from '../domain/Language';
import { ILLUSTRATIONS } from '../ui/illustrations';
import { findReward, REWARDS } from './rewardItems';

/** Two lines in a third of a 320-point screen. */
const MAX_TITLE_LENGTH = 20;
const MAX_WORD_LENGTH = 10;

it.each([
  ['streak', [1, 3, 7, 14, 30, 100, 365]],
  ['points', [50, 100, 250, 500, 1000, 2500, 10_000]],
  ['scans', [1, 5, 10, 25, 50, 100, 250]],
])('lists the %s rewards at the thresholds %j', (type, expectedThresholds) => {
  const thresholds = REWARDS.filter(
    ({ condition }) => condition.type === type,
  ).map(({ condition }) => condition.threshold);

  expect(thresholds).toEqual(expectedThresholds);
});

it.each(['id', 'illustration'])('gives each reward its own %s', field => {
  expect(new Set(REWARDS.map(reward => reward[field])).size).toBe(
    REWARDS.length,
  );
});

it('uses only bundled illustrations', () => {
  expect(
    REWARDS.filter(reward => !(reward.illustration in ILLUSTRATIONS)),
  ).toEqual([]);
});

describe.each(LANGUAGES)('titles in %s', language => {
  const titles = REWARDS.map(reward => reward.title[language]);

  it('exist and are distinct', () => {
    expect(new Set(titles.filter(Boolean)).size).toBe(REWARDS.length);
  });

  it('fit on two lines of a badge', () => {
    expect(titles.filter(title => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });

  it('have no word that is wider than a badge', () => {
    const words = titles.flatMap(title => title.split(' '));

    expect(words.filter(word => word.length > MAX_WORD_LENGTH)).toEqual([]);
  });
});

describe('findReward', () => {
  it('returns the reward with the given id', () => {
    expect(findReward('streak-7').title.en).toBe('A full week');
  });

  it('returns undefined for an unknown id', () => {
    expect(findReward('streak-8')).toBeUndefined();
  });
});
