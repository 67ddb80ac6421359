import type { LocalDate } from '../dates/LocalDate';
import type { WorkSchedule } from '../profile/Profile';

export const CHALLENGE_ANSWERS = ['less', 'more'] as const;
export type ChallengeAnswer = (typeof CHALLENGE_ANSWERS)[number];

export interface ChallengeAttempt {
  date: LocalDate;
  challengeId: string;
  guessMinutes: number;
  answer: ChallengeAnswer;
  correct: boolean;
  points: number;
  /** With `workSchedule`, keeps the result readable after its history entry is deleted. */
  actualMinutes: number;
  workSchedule: WorkSchedule;
}
