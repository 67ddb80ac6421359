import type { LocalDate } from './dates/LocalDate';

export interface Progress {
  points: number;
  /** The streak as of `lastChallengeDate`; it may have lapsed since. */
  currentStreak: number;
  bestStreak: number;
  lastChallengeDate?: LocalDate;
  unlockedRewardIds: string[];
  totalScanCount: number;
  /** Shock phrases shown most recently, oldest first. */
  recentPhraseIds: string[];
}

export const INITIAL_PROGRESS: Progress = {
  points: 0,
  currentStreak: 0,
  bestStreak: 0,
  unlockedRewardIds: [],
  totalScanCount: 0,
  recentPhraseIds: [],
};
