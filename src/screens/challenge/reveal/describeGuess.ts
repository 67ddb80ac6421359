import type { ChallengeAttempt } from '../../../domain/challenge/ChallengeAttempt';
import { rateGuessCloseness } from '../../../domain/challenge/rateGuessCloseness';
import type { Formatter } from '../../../i18n/createFormatter';

/** Below this time, rounding to whole minutes makes a percentage contradict the stars. */
const MIN_MINUTES_FOR_PERCENT = 10;

/** Returns the guess, with its error as a percentage if that is below 100%. */
export function describeGuess(
  attempt: ChallengeAttempt,
  { t, formatWorkTime, formatPercent }: Formatter,
): string {
  const guess = formatWorkTime(attempt.guessMinutes, attempt.workSchedule);
  const { relativeError } = rateGuessCloseness(attempt);
  return attempt.actualMinutes >= MIN_MINUTES_FOR_PERCENT && relativeError < 1
    ? t('challenge.guessWithError', {
        guess,
        percent: formatPercent(relativeError),
      })
    : t('challenge.guess', { guess });
}
