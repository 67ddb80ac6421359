import { NewRewardCards } from '../../../components/NewRewardCards';
import { ShockPhraseCard } from '../../../components/ShockPhraseCard';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ChallengeOutcome } from '../../../store/slices/createChallengeSlice';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Row';
import { SpringIn } from '../../../ui/SpringIn';
import { Stack } from '../../../ui/Stack';
import { StatCard } from '../../../ui/StatCard';
import { REVEAL_DURATION_MS } from '../../../ui/tokens';
import { useDoubleTapGuard } from '../../../ui/useDoubleTapGuard';
import { ChallengeLayout } from '../ChallengeLayout';
import { OutcomeHero } from './OutcomeHero';

interface RevealViewProps {
  outcome: ChallengeOutcome;
  onDone: () => void;
}

export function RevealView({
  outcome: { attempt, calculation, streak, newRewardIds },
  onDone,
}: RevealViewProps) {
  const { t, formatNumber } = useFormatter();
  const blockSecondTap = useDoubleTapGuard();
  const pointsText = formatNumber(attempt.points);

  function closeReveal() {
    blockSecondTap();
    onDone();
  }

  return (
    <ChallengeLayout
      date={attempt.date}
      footer={<Button label={t('common.done')} onPress={closeReveal} />}
    >
      <SpringIn initialScale={0.9}>
        <Stack>
          <OutcomeHero attempt={attempt} />
          <Row align="stretch">
            <StatCard
              label={t('challenge.points')}
              value={attempt.correct ? `+${pointsText}` : pointsText}
              valueColor={attempt.correct ? 'success' : 'text'}
            />
            <StatCard
              label={t('challenge.streak')}
              value={t('challenge.dayCount', { count: streak })}
              valueColor={attempt.correct ? 'text' : 'success'}
            />
          </Row>
          <ShockPhraseCard calculation={calculation} />
        </Stack>
      </SpringIn>
      <NewRewardCards rewardIds={newRewardIds} delayMs={REVEAL_DURATION_MS} />
    </ChallengeLayout>
  );
}
