import type { ChallengeAttempt } from './ChallengeAttempt';

/** A guess earns one star for each limit that its relative error does not exceed. */
const RELATIVE_ERROR_LIMITS = [0.15, 0.35, 0.6];

export const MAX_STAR_COUNT = RELATIVE_ERROR_LIMITS.length;

interface GuessCloseness {
  starCount: number;
  /** The distance from the guess to `actualMinutes`, as a fraction of `actualMinutes`. */
  relativeError: number;
}

export function rateGuessCloseness({
  guessMinutes,
  actualMinutes,
}: Pick<ChallengeAttempt, 'guessMinutes' | 'actualMinutes'>): GuessCloseness {
  const relativeError = Math.abs(guessMinutes - actualMinutes) / actualMinutes;
  // Short times display in whole minutes, so no stop can be closer than this.
  const isWithinOneMinute =
    Math.abs(Math.round(guessMinutes) - Math.round(actualMinutes)) <= 1;
  const starCount = isWithinOneMinute
    ? MAX_STAR_COUNT
    : RELATIVE_ERROR_LIMITS.filter(limit => relativeError <= limit).length;
  return { starCount, relativeError };
}
