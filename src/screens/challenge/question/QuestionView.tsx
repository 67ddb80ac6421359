import { useMemo } from 'react';
import { getDailyChallengeItem } from '../../../data/challengeItems';
import { convertBundledPrice } from '../../../data/rateSnapshot';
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
import { GuessForm, type Guess } from './GuessForm';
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
  const scale = useMemo(
    () => createGuessScale({ actualMinutes, workSchedule: profile, date }),
    [actualMinutes, profile, date],
  );

  function submitGuess(guess: Guess) {
    if (isAnswered) {
      return;
    }
    onInteraction();
    runAction(() =>
      answerChallenge({ ...guess, date, item, convertedPrice }).then(
        onAnswered,
      ),
    );
  }

  return (
    <>
      <ProductHero item={item} convertedPrice={convertedPrice} />
      <GuessForm
        scale={scale}
        schedule={profile}
        onChange={onInteraction}
        onSubmit={submitGuess}
      />
    </>
  );
}
