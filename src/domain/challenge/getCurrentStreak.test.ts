import { playChallenges } from '../../../test/support/playChallenges';
import { INITIAL_PROGRESS } from '../Progress';
import { getCurrentStreak } from './getCurrentStreak';

const TODAY = '2027-01-09';

it.each([
  [0, 'before the first attempt', []],
  [2, 'after playing yesterday and today', ['2027-01-08', '2027-01-09']],
  [2, 'while today is still playable', ['2027-01-07', '2027-01-08']],
  [0, 'after a missed day', ['2027-01-06', '2027-01-07']],
  [2, 'after moving back to a played date', ['2027-01-09', '2027-01-10']],
  [1, 'after moving back to an unplayed date', ['2027-01-10']],
  [2, 'after a clock correction', ['2027-01-07', '2027-01-08', '2030-06-01']],
  [0, 'when the only attempt is years ahead', ['2030-06-01']],
])('returns %d %s', (expectedStreak, _situation, dates) => {
  const { attempts, progress } = playChallenges(dates);

  expect(getCurrentStreak(TODAY, attempts, progress)).toBe(expectedStreak);
});

it('returns the streak of progress when its attempts are missing', () => {
  const progress = {
    ...INITIAL_PROGRESS,
    currentStreak: 6,
    lastChallengeDate: '2027-01-08',
  };

  expect(getCurrentStreak(TODAY, [], progress)).toBe(6);
});
