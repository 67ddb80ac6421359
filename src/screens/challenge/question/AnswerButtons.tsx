import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import {
  CHALLENGE_ANSWERS,
  type ChallengeAnswer,
} from '../../../domain/challenge/ChallengeAttempt';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Text } from '../../../ui/Text';

const ANSWER_ICONS = { less: ArrowDown, more: ArrowUp };

export function AnswerButtons({
  onAnswer,
}: {
  onAnswer: (answer: ChallengeAnswer) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('challenge.answerQuestion')}
      </Text>
      <ButtonRow>
        {CHALLENGE_ANSWERS.map(answer => (
          <Button
            key={answer}
            icon={ANSWER_ICONS[answer]}
            label={t(`challenge.answer.${answer}`)}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
