import type { LocalDate } from '../dates/LocalDate';
import type { Progress } from '../Progress';
import type { ChallengeAttempt } from './ChallengeAttempt';
import { countAdjacentPlayedDays } from './countAdjacentPlayedDays';

/** Returns the streak to display on `today`, which is 0 once a whole day has been missed. */
export function getCurrentStreak(
  today: LocalDate,
  attempts: readonly ChallengeAttempt[],
  progress: Progress,
): number {
  const { isDatePlayed, precedingDayCount, followingDayCount } =
    countAdjacentPlayedDays(today, attempts, progress);
  return precedingDayCount + (isDatePlayed ? 1 : 0) + followingDayCount;
}
