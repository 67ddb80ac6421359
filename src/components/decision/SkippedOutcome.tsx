import { calculateYearlyMinutes } from '../../domain/calculation/calculateYearlyMinutes';
import type { Calculation } from '../../domain/calculation/Calculation';
import { useFormatter } from '../../i18n/useFormatter';
import { Divider } from '../../ui/Divider';
import { GoalOffer } from '../goal/GoalOffer';
import { OutcomeCard } from './OutcomeCard';

interface SkippedOutcomeProps {
  calculation: Calculation;
  onUndo: () => void;
}

export function SkippedOutcome({ calculation, onUndo }: SkippedOutcomeProps) {
  const { t, formatWorkTime } = useFormatter();
  const { minutes, profileSnapshot } = calculation;
  const yearlyMinutes = calculateYearlyMinutes(calculation) ?? minutes;

  return (
    <OutcomeCard
      illustration="hourglass_not_done"
      tone="success"
      title={t('decision.skipped.title', {
        time: formatWorkTime(minutes, profileSnapshot),
      })}
      message={
        yearlyMinutes > minutes
          ? t('decision.skipped.recurring', {
              time: formatWorkTime(yearlyMinutes, profileSnapshot),
            })
          : t('decision.skipped.message')
      }
      onUndo={onUndo}
    >
      <Divider />
      <GoalOffer calculation={calculation} />
    </OutcomeCard>
  );
}
