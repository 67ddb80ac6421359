import type { ChallengeAttempt } from '../../src/domain/challenge/ChallengeAttempt';
import {
  scoreChallenge,
  type ChallengeSubmission,
} from '../../src/domain/challenge/scoreChallenge';
import type { LocalDate } from '../../src/domain/dates/LocalDate';
import { INITIAL_PROGRESS } from '../../src/domain/Progress';

export const CORRECT_SUBMISSION: ChallengeSubmission = {
  date: '2027-01-09',
  challengeId: 'playstation-5',
  guessMinutes: 960,
  answer: 'more',
  actualMinutes: 1500,
  workSchedule: { weeklyHours: 40, hoursPerDay: 8 },
};

/** Returns the state after a correct answer on each of `dates`, in that order. */
export function playChallenges(dates: LocalDate[]) {
  const attempts: ChallengeAttempt[] = [];
  let progress = INITIAL_PROGRESS;
  for (const date of dates) {
    const submission = { ...CORRECT_SUBMISSION, date };
    const score = scoreChallenge(submission, attempts, progress);
    attempts.push(score.attempt);
    progress = score.progress;
  }
  return { attempts, progress };
}
