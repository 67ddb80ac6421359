import type { ChallengeAttempt } from '../../../domain/challenge/ChallengeAttempt';
import {
  MAX_STAR_COUNT,
  rateGuessCloseness,
} from '../../../domain/challenge/rateGuessCloseness';
import type { Formatter } from '../../../i18n/createFormatter';

/** Has no work time: with the product's published price, that would reveal the salary. */
export function formatChallengeShareText(
  attempt: ChallengeAttempt,
  streak: number,
  { t }: Formatter,
): string {
  const { starCount } = rateGuessCloseness(attempt);
  const days = t('challenge.dayCount', { count: streak });
  return [
    t(`challenge.share.${attempt.correct ? 'correct' : 'incorrect'}`),
    '★'.repeat(starCount).padEnd(MAX_STAR_COUNT, '☆'),
    `${t('challenge.streakLength', { days })} 🔥`,
  ].join('\n');
}
