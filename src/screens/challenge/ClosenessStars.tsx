import { useTranslation } from 'react-i18next';
import type { ChallengeAttempt } from '../../domain/challenge/ChallengeAttempt';
import {
  MAX_STAR_COUNT,
  rateGuessCloseness,
} from '../../domain/challenge/rateGuessCloseness';
import { Illustration } from '../../ui/Illustration';
import { Row } from '../../ui/Row';

interface ClosenessStarsProps {
  attempt: ChallengeAttempt;
  size: number;
}

export function ClosenessStars({ attempt, size }: ClosenessStarsProps) {
  const { t } = useTranslation();
  const { starCount } = rateGuessCloseness(attempt);

  return (
    <Row
      accessible
      role="img"
      aria-label={t('challenge.stars', {
        starCount,
        maxStarCount: MAX_STAR_COUNT,
      })}
      gap="xs"
    >
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <Illustration
          key={index}
          name="star"
          size={size}
          isMuted={index >= starCount}
        />
      ))}
    </Row>
  );
}
