import { addDays } from '../dates/LocalDate';
import type { Progress } from '../Progress';
import type { ChallengeAttempt } from './ChallengeAttempt';
import { countAdjacentPlayedDays } from './countAdjacentPlayedDays';

const BASE_POINTS = 10;
const POINTS_PER_STREAK_DAY = 2;

export type ChallengeSubmission = Omit<ChallengeAttempt, 'correct' | 'points'>;

interface ChallengeScore {
  attempt: ChallengeAttempt;
  progress: Progress;
}

function isAnswerCorrect({
  answer,
  actualMinutes,
  guessMinutes,
}: ChallengeSubmission): boolean {
  return answer === 'more'
    ? actualMinutes > guessMinutes
    : actualMinutes < guessMinutes;
}

/**
 * Extends the streak, for a wrong answer too, and then scores the answer.
 * Throws if `attempts` already has an attempt for `submission.date`.
 */
export function scoreChallenge(
  submission: ChallengeSubmission,
  attempts: readonly ChallengeAttempt[],
  progress: Progress,
): ChallengeScore {
  const { date } = submission;
  if (attempts.some(attempt => attempt.date === date)) {
    throw new Error(`attempts already has an attempt for date ${date}`);
  }

  const { precedingDayCount, followingDayCount } = countAdjacentPlayedDays(
    date,
    attempts,
    progress,
  );
  const currentStreak = precedingDayCount + 1 + followingDayCount;
  const correct = isAnswerCorrect(submission);
  const points = correct
    ? BASE_POINTS + POINTS_PER_STREAK_DAY * currentStreak
    : 0;

  return {
    attempt: { ...submission, correct, points },
    progress: {
      ...progress,
      points: progress.points + points,
      currentStreak,
      bestStreak: Math.max(progress.bestStreak, currentStreak),
      lastChallengeDate: addDays(date, followingDayCount),
    },
  };
}
