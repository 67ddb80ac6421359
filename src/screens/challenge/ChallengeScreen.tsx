import { useChallengeAttempt } from '../../hooks/useChallengeAttempt';
import { DoneView } from './done/DoneView';
import { QuestionView } from './question/QuestionView';
import { RevealView } from './reveal/RevealView';
import { useChallengeRound } from './useChallengeRound';

export function ChallengeScreen() {
  const { date, round, recordInteraction, revealOutcome, endRound } =
    useChallengeRound();
  const attempt = useChallengeAttempt(date);

  if (round?.outcome) {
    return <RevealView outcome={round.outcome} onDone={endRound} />;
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
