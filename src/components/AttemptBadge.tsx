import { useTranslation } from 'react-i18next';
import type { ChallengeAttempt } from '../domain/challenge/ChallengeAttempt';
import { Badge } from '../ui/Badge';

export function AttemptBadge({ attempt }: { attempt: ChallengeAttempt }) {
  const { t } = useTranslation();
  return attempt.correct ? (
    <Badge
      tone="success"
      label={t('challenge.pointsGained', { count: attempt.points })}
    />
  ) : (
    <Badge tone="primary" label={t('challenge.played')} />
  );
}
