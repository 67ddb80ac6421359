import { useTranslation } from 'react-i18next';
import { PurchasedOutcome } from '../../components/decision/PurchasedOutcome';
import { RetainedContributionCard } from '../../components/decision/RetainedContributionCard';
import { SkippedOutcome } from '../../components/decision/SkippedOutcome';
import type { DecisionChoice } from '../../domain/calculation/applyDecision';
import type {
  Calculation,
  Decision,
} from '../../domain/calculation/Calculation';
import {
  getDefaultWaitDayCount,
  isDecisionDue,
  isDeferred,
} from '../../domain/calculation/deferral';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { SectionHeader } from '../../ui/SectionHeader';
import { Stack } from '../../ui/Stack';
import { useScrollOnLayout } from '../../ui/useScrollOnLayout';
import { DecisionButtons } from './decision/DecisionButtons';
import { DeferredOutcome } from './decision/DeferredOutcome';

export function DecisionSection({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { decideCalculation } = useAppActions();
  const runAction = useActionRunner();
  const { requestScroll, onLayout } = useScrollOnLayout();
  if (calculation.source === 'challenge') {
    return null;
  }

  // Once a wait has ended the question is open again, and Wait starts a new one.
  const currentDecision =
    isDeferred(calculation) && isDecisionDue(calculation, today)
      ? 'undecided'
      : calculation.decision;
  const saveChoice = (choice: DecisionChoice) =>
    runAction(() => decideCalculation(calculation.id, choice));
  const undoDecision = () => saveChoice({ decision: 'undecided' });

  function selectDecision(decision: Decision) {
    // Saving the same decision again would move it to today's date.
    if (decision !== currentDecision) {
      requestScroll();
      saveChoice(
        decision === 'deferred'
          ? { decision, waitDayCount: getDefaultWaitDayCount(calculation) }
          : { decision },
      );
    }
  }

  return (
    <Stack onLayout={onLayout}>
      <SectionHeader title={t('decision.title')} />
      <DecisionButtons
        selectedDecision={currentDecision}
        onSelect={selectDecision}
      />
      {currentDecision === 'purchased' && (
        <PurchasedOutcome onUndo={undoDecision} />
      )}
      {isDeferred(calculation) && (
        <DeferredOutcome
          calculation={calculation}
          onSelectWait={waitDayCount =>
            saveChoice({ decision: 'deferred', waitDayCount })
          }
          onUndo={undoDecision}
        />
      )}
      {currentDecision === 'skipped' && (
        <SkippedOutcome calculation={calculation} onUndo={undoDecision} />
      )}
      <RetainedContributionCard calculation={calculation} />
    </Stack>
  );
}
