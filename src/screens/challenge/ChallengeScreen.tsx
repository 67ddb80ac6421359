import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useChallengeAttempt } from '../../hooks/useChallengeAttempt';
import { Screen } from '../../ui/Screen';
import { ChallengeHeader } from './ChallengeHeader';
import { DoneView } from './done/DoneView';
import { QuestionView } from './question/QuestionView';
import { RevealView } from './reveal/RevealView';
import { useChallengeRound } from './useChallengeRound';

export function ChallengeScreen() {
  const { date, round, recordInteraction, revealOutcome, endRound } =
    useChallengeRound();
  const attempt = useChallengeAttempt(date);
  const outcome = round?.outcome;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [date, outcome]);

  function renderView() {
    if (outcome) {
      return <RevealView outcome={outcome} onDone={endRound} />;
    }
    // The attempt reaches the store before its outcome reaches the round.
    if (attempt && !round) {
      return <DoneView attempt={attempt} />;
    }
    return (
      <QuestionView
        key={date}
        date={date}
        isAnswered={attempt !== undefined}
        onInteraction={recordInteraction}
        onAnswered={revealOutcome}
      />
    );
  }

  return (
    <Screen
      hasTabBar
      header={<ChallengeHeader date={date} />}
      scrollRef={scrollRef}
    >
      {renderView()}
    </Screen>
  );
}
