import { useTranslation } from 'react-i18next';
import type { ChallengeAttempt } from '../../../domain/challenge/ChallengeAttempt';
import { HeroCard } from '../../../ui/HeroCard';
import { Illustration } from '../../../ui/Illustration';
import { Text } from '../../../ui/Text';
import { ChallengeLayout } from '../ChallengeLayout';
import { AttemptCard } from './AttemptCard';
import { Countdown } from './Countdown';
import { FeaturedRewards } from './FeaturedRewards';
import { RecentDaysCard } from './RecentDaysCard';

export function DoneView({ attempt }: { attempt: ChallengeAttempt }) {
  const { t } = useTranslation();

  return (
    <ChallengeLayout date={attempt.date}>
      <HeroCard align="center" gap="xs">
        <Illustration name="crescent_moon" size={52} />
        <Text color="onHeroSecondary" align="center">
          {t('challenge.countdown')}
        </Text>
        <Countdown date={attempt.date} />
      </HeroCard>
      <RecentDaysCard today={attempt.date} />
      <AttemptCard attempt={attempt} />
      <FeaturedRewards />
    </ChallengeLayout>
  );
}
