import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { WorkTimeFigure } from '../../../components/WorkTimeFigure';
import type { ChallengeAttempt } from '../../../domain/challenge/ChallengeAttempt';
import { useFormatter } from '../../../i18n/useFormatter';
import { HeroCard } from '../../../ui/HeroCard';
import { Illustration } from '../../../ui/Illustration';
import { SpringIn } from '../../../ui/SpringIn';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { REVEAL_DURATION_MS, SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useHaptics } from '../../../ui/useHaptics';
import { ClosenessStars } from '../ClosenessStars';
import { useIsHeroCompact } from '../useIsHeroCompact';
import { describeGuess } from './describeGuess';

export function OutcomeHero({ attempt }: { attempt: ChallengeAttempt }) {
  const formatter = useFormatter();
  const { t, formatWorkTime } = formatter;
  const { playHapticEffect } = useHaptics();
  const isCompact = useIsHeroCompact();
  const { correct, actualMinutes, guessMinutes, workSchedule } = attempt;
  const correctAnswer = actualMinutes > guessMinutes ? 'more' : 'less';
  const title = t(
    `challenge.${correct ? 'correct' : 'incorrect'}.${correctAnswer}`,
  );

  useAnnouncement(`${title} ${formatWorkTime(actualMinutes, workSchedule)}`);
  useEffect(() => {
    playHapticEffect(correct ? 'success' : 'failure');
  }, [correct, playHapticEffect]);

  return (
    <HeroCard gap="none" style={isCompact && styles.compactCard}>
      <Stack align="center" gap="xs" style={isCompact && styles.compactTitle}>
        <SpringIn>
          <Illustration
            name={correct ? 'party_popper' : 'light_bulb'}
            size={isCompact ? 36 : 72}
          />
        </SpringIn>
        <Text
          role="heading"
          aria-level={2}
          variant={isCompact ? 'heading' : 'subtitle'}
          color="onHero"
          align="center"
        >
          {title}
        </Text>
      </Stack>
      <WorkTimeFigure
        minutes={actualMinutes}
        schedule={workSchedule}
        align="center"
      />
      <Stack align="center" gap="xs">
        <Text color="onHeroSecondary" align="center">
          {describeGuess(attempt, formatter)}
        </Text>
        <SpringIn delayMs={REVEAL_DURATION_MS}>
          <ClosenessStars attempt={attempt} size={28} />
        </SpringIn>
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  compactCard: { paddingVertical: SPACING.md },
  compactTitle: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
