import type { LocalDate } from '../dates/LocalDate';
import type { Progress } from '../Progress';
import type { ChallengeAttempt } from './ChallengeAttempt';
import { toEpochDay } from './toEpochDay';

interface AdjacentPlayedDays {
  isDatePlayed: boolean;
  precedingDayCount: number;
  /** Above 0 only after the device's date has moved backwards. */
  followingDayCount: number;
}

/**
 * Merges both records: `attempts` keeps a streak that a wrong clock replaced in
 * `progress`, and `progress` keeps a streak whose attempts are missing.
 */
function collectPlayedDays(
  attempts: readonly ChallengeAttempt[],
  { currentStreak, lastChallengeDate }: Progress,
): Set<number> {
  const playedDays = new Set(attempts.map(({ date }) => toEpochDay(date)));
  if (lastChallengeDate) {
    const lastDay = toEpochDay(lastChallengeDate);
    for (let offset = 0; offset < currentStreak; offset++) {
      playedDays.add(lastDay - offset);
    }
  }
  return playedDays;
}

/** Counts the consecutive played days directly before and directly after `date`. */
export function countAdjacentPlayedDays(
  date: LocalDate,
  attempts: readonly ChallengeAttempt[],
  progress: Progress,
): AdjacentPlayedDays {
  const playedDays = collectPlayedDays(attempts, progress);
  const day = toEpochDay(date);

  let precedingDayCount = 0;
  while (playedDays.has(day - precedingDayCount - 1)) {
    precedingDayCount++;
  }
  let followingDayCount = 0;
  while (playedDays.has(day + followingDayCount + 1)) {
    followingDayCount++;
  }
  return {
    isDatePlayed: playedDays.has(day),
    precedingDayCount,
    followingDayCount,
  };
}
