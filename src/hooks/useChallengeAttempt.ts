import type { ChallengeAttempt } from '../domain/challenge/ChallengeAttempt';
import type { LocalDate } from '../domain/dates/LocalDate';
import { useAppStore } from './useAppStore';

export function useChallengeAttempt(
  date: LocalDate,
): ChallengeAttempt | undefined {
  return useAppStore(state =>
    state.challengeAttempts.find(attempt => attempt.date === date),
  );
}
