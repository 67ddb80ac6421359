import { useCallback, useMemo, useState } from 'react';
import { getDailyChallengeItem } from '../../../data/challengeItems';
import { convertBundledPrice } from '../../../data/rateSnapshot';
import type { ChallengeAnswer } from '../../../domain/challenge/ChallengeAttempt';
import { createGuessScale } from '../../../domain/challenge/createGuessScale';
import type { LocalDate } from '../../../domain/dates/LocalDate';
import { calculateHourlyRate } from '../../../domain/profile/calculateHourlyRate';
import { calculateWorkMinutes } from '../../../domain/workTime/calculateWorkMinutes';
import { useActionRunner } from '../../../hooks/useActionRunner';
import {
  useAppActions,
  useAppStore,
  useProfile,
} from '../../../hooks/useAppStore';
import type { ChallengeOutcome } from '../../../store/slices/createChallengeSlice';
import { ChallengeLayout } from '../ChallengeLayout';
import { AnswerButtons } from './AnswerButtons';
import { GuessCard } from './GuessCard';
import { ProductHero } from './ProductHero';

interface QuestionViewProps {
  date: LocalDate;
  /** True between the save and the reveal. */
  isAnswered: boolean;
  /** Called when the slider moves, and before an answer is saved. */
  onInteraction: () => void;
  onAnswered: (outcome: ChallengeOutcome) => void;
}

export function QuestionView({
  date,
  isAnswered,
  onInteraction,
  onAnswered,
}: QuestionViewProps) {
  const profile = useProfile();
  const rateCache = useAppStore(state => state.rateCache);
  const { answerChallenge } = useAppActions();
  const runAction = useActionRunner();

  const item = getDailyChallengeItem(date);
  const convertedPrice = convertBundledPrice(
    { amount: item.price, currency: item.currency },
    profile.currency,
    rateCache,
  );
  const actualMinutes = calculateWorkMinutes(
    convertedPrice.amount,
    calculateHourlyRate(profile),
  );
  const { stopMinutes, initialIndex } = useMemo(
    () => createGuessScale({ actualMinutes, workSchedule: profile, date }),
    [actualMinutes, profile, date],
  );
  const [stopIndex, setStopIndex] = useState(initialIndex);
  const changeStopIndex = useCallback(
    (index: number) => {
      setStopIndex(index);
      onInteraction();
    },
    [onInteraction],
  );

  function submitAnswer(answer: ChallengeAnswer) {
    const guessMinutes = stopMinutes[stopIndex];
    if (guessMinutes === undefined) {
      throw new RangeError(
        `stopIndex must be below ${stopMinutes.length}, got ${stopIndex}`,
      );
    }
    if (isAnswered) {
      return;
    }
    onInteraction();
    runAction(() =>
      answerChallenge({
        guessMinutes,
        answer,
        date,
        item,
        convertedPrice,
      }).then(onAnswered),
    );
  }

  return (
    <ChallengeLayout
      date={date}
      footer={<AnswerButtons onAnswer={submitAnswer} />}
    >
      <ProductHero item={item} convertedPrice={convertedPrice} />
      <GuessCard
        stopMinutes={stopMinutes}
        schedule={profile}
        stopIndex={stopIndex}
        onStopIndexChange={changeStopIndex}
      />
    </ChallengeLayout>
  );
}
