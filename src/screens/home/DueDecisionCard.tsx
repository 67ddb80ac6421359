import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { PurchasedOutcome } from '../../components/decision/PurchasedOutcome';
import { RetainedContributionCard } from '../../components/decision/RetainedContributionCard';
import { SkippedOutcome } from '../../components/decision/SkippedOutcome';
import type { Calculation } from '../../domain/calculation/Calculation';
import {
  isDecisionDue,
  listDeferredCalculations,
} from '../../domain/calculation/deferral';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { useFocusedCalculations } from '../../hooks/useFocusedCalculations';
import { useToday } from '../../hooks/useToday';
import { DueDecisionQuestion } from './DueDecisionQuestion';

/** Asks about one ended wait at a time. The outcome of the last answer stays until the user leaves Home. */
export function DueDecisionCard() {
  const today = useToday();
  const calculations = useFocusedCalculations();
  const { decideCalculation, restoreDecision } = useAppActions();
  const runAction = useActionRunner();
  const [entryBeforeAnswer, setEntryBeforeAnswer] = useState<Calculation>();
  useFocusEffect(useCallback(() => () => setEntryBeforeAnswer(undefined), []));

  const [dueEntry, ...otherDueEntries] = useMemo(
    () =>
      listDeferredCalculations(calculations).filter(entry =>
        isDecisionDue(entry, today),
      ),
    [calculations, today],
  );
  const answeredEntry =
    entryBeforeAnswer &&
    calculations.find(({ id }) => id === entryBeforeAnswer.id);

  function saveAnswer(entry: Calculation, decision: 'skipped' | 'purchased') {
    setEntryBeforeAnswer(entry);
    runAction(() => decideCalculation(entry.id, { decision }));
  }

  function undoAnswer() {
    if (entryBeforeAnswer) {
      runAction(() => restoreDecision(entryBeforeAnswer));
    }
  }

  return (
    <>
      {answeredEntry?.decision === 'skipped' && (
        <SkippedOutcome calculation={answeredEntry} onUndo={undoAnswer} />
      )}
      {answeredEntry?.decision === 'purchased' && (
        <PurchasedOutcome onUndo={undoAnswer} />
      )}
      {dueEntry && (
        <DueDecisionQuestion
          // Remounts the buttons, so that a touch that began on one entry cannot answer the next.
          key={dueEntry.id}
          calculation={dueEntry}
          remainingCount={otherDueEntries.length}
          onDecide={decision => saveAnswer(dueEntry, decision)}
        />
      )}
      {answeredEntry && (
        <RetainedContributionCard calculation={answeredEntry} />
      )}
    </>
  );
}
