import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PurchasedOutcome } from '../../components/decision/PurchasedOutcome';
import { RetainedContributionCard } from '../../components/decision/RetainedContributionCard';
import { SkippedOutcome } from '../../components/decision/SkippedOutcome';
import type { DecisionChoice } from '../../domain/calculation/applyDecision';
import type { Calculation } from '../../domain/calculation/Calculation';
import {
  getDefaultWaitDayCount,
  isDecisionDue,
  isDeferred,
} from '../../domain/calculation/deferral';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Stack } from '../../ui/Stack';
import { SPACING } from '../../ui/tokens';
import { DeferredOutcome } from './decision/DeferredOutcome';

const DECISION_BUTTONS = [
  {
    decision: 'skipped',
    labelKey: 'decision.skip',
    icon: PiggyBank,
    variant: 'success',
  },
  {
    decision: 'deferred',
    labelKey: 'decision.wait',
    icon: Timer,
    variant: 'warning',
  },
  {
    decision: 'purchased',
    labelKey: 'decision.buy',
    icon: ShoppingBag,
    variant: 'secondary',
  },
] as const;

export function DecisionSection({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { decideCalculation } = useAppActions();
  const runAction = useActionRunner();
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

  function selectDecision(decision: Calculation['decision']) {
    // Saving the same decision again would move it to today's date.
    if (decision !== currentDecision) {
      saveChoice(
        decision === 'deferred'
          ? { decision, waitDayCount: getDefaultWaitDayCount(calculation) }
          : { decision },
      );
    }
  }

  return (
    <Stack>
      <SectionHeader title={t('decision.title')} />
      <ButtonRow>
        {DECISION_BUTTONS.map(({ decision, labelKey, icon, variant }) => (
          <Button
            key={decision}
            label={t(labelKey)}
            icon={icon}
            variant={variant}
            isSelected={decision === currentDecision}
            onPress={() => selectDecision(decision)}
            style={styles.button}
          />
        ))}
      </ButtonRow>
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

const styles = StyleSheet.create({
  // Keeps the three buttons on one line on a narrow phone.
  button: { paddingHorizontal: SPACING.xs, gap: 6 },
});
