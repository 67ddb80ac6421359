import { useEffect, useState } from 'react';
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
  const pointsText = formatNumber(attempt.points);

  // Done appears about where Less and More were, so the second tap of a double tap could press it.
  const [isDoneVisible, setIsDoneVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDoneVisible(true), REVEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <SpringIn initialScale={0.9}>
        <Stack>
          <OutcomeHero attempt={attempt} />
          <ShockPhraseCard calculation={calculation} />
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
        </Stack>
      </SpringIn>
      <NewRewardCards rewardIds={newRewardIds} delayMs={REVEAL_DURATION_MS} />
      {isDoneVisible && (
        <SpringIn initialScale={0.9}>
          <Button label={t('common.done')} onPress={onDone} />
        </SpringIn>
      )}
    </>
  );
}
