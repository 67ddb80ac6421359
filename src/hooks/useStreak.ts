import { useMemo } from 'react';
import { getCurrentStreak } from '../domain/challenge/getCurrentStreak';
import type { LocalDate } from '../domain/dates/LocalDate';
import { useAppStore } from './useAppStore';

/** Returns the streak as of `date`. Unlike `Progress.currentStreak`, it is 0 once it has lapsed. */
export function useStreak(date: LocalDate): number {
  const attempts = useAppStore(state => state.challengeAttempts);
  const progress = useAppStore(state => state.progress);
  return useMemo(
    () => getCurrentStreak(date, attempts, progress),
    [date, attempts, progress],
  );
}
