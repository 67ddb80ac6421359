import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CHALLENGE_ANSWERS,
  type ChallengeAttempt,
} from '../../../domain/challenge/ChallengeAttempt';
import type { GuessScale } from '../../../domain/challenge/createGuessScale';
import type { WorkSchedule } from '../../../domain/profile/Profile';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { GuessCard } from './GuessCard';

export type Guess = Pick<ChallengeAttempt, 'guessMinutes' | 'answer'>;

const ANSWER_ICONS = { less: ArrowDown, more: ArrowUp };

interface GuessFormProps {
  scale: GuessScale;
  schedule: WorkSchedule;
  onChange: () => void;
  onSubmit: (guess: Guess) => void;
}

export function GuessForm({
  scale: { stopMinutes, initialIndex },
  schedule,
  onChange,
  onSubmit,
}: GuessFormProps) {
  const { t, formatWorkTime } = useFormatter();
  const [stopIndex, setStopIndex] = useState(initialIndex);
  const stopTexts = useMemo(
    () => stopMinutes.map(minutes => formatWorkTime(minutes, schedule)),
    [formatWorkTime, schedule, stopMinutes],
  );
  const changeStopIndex = useCallback(
    (index: number) => {
      setStopIndex(index);
      onChange();
    },
    [onChange],
  );

  const guessMinutes = stopMinutes[stopIndex];
  if (guessMinutes === undefined) {
    throw new RangeError(
      `stopIndex must be below ${stopMinutes.length}, got ${stopIndex}`,
    );
  }

  return (
    <>
      <GuessCard
        stopTexts={stopTexts}
        stopIndex={stopIndex}
        onStopIndexChange={changeStopIndex}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('challenge.answerQuestion')}
      </Text>
      <ButtonRow style={styles.buttons}>
        {CHALLENGE_ANSWERS.map(answer => (
          <Button
            key={answer}
            icon={ANSWER_ICONS[answer]}
            label={t(`challenge.answer.${answer}`)}
            onPress={() => onSubmit({ guessMinutes, answer })}
          />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginBottom: SPACING.sm },
});
