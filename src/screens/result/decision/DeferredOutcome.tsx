import { OutcomeCard } from '../../../components/decision/OutcomeCard';
import {
  countWaitDays,
  isDecisionDue,
  type DeferredCalculation,
} from '../../../domain/calculation/deferral';
import { useToday } from '../../../hooks/useToday';
import { useFormatter } from '../../../i18n/useFormatter';
import { WaitSelector } from './WaitSelector';

interface DeferredOutcomeProps {
  calculation: DeferredCalculation;
  /** The new wait starts today. */
  onSelectWait: (waitDayCount: number) => void;
  onUndo: () => void;
}

export function DeferredOutcome({
  calculation,
  onSelectWait,
  onUndo,
}: DeferredOutcomeProps) {
  const { t, formatDate } = useFormatter();
  const isDue = isDecisionDue(calculation, useToday());
  const { deferredUntil } = calculation;
  const selectedDayCount = isDue
    ? undefined
    : countWaitDays(calculation, deferredUntil);

  function selectWait(dayCount: number) {
    // Saving the same length again would restart the wait from today.
    if (dayCount !== selectedDayCount) {
      onSelectWait(dayCount);
    }
  }

  return (
    <OutcomeCard
      illustration={isDue ? 'sun' : 'crescent_moon'}
      tone="warning"
      title={t(
        isDue ? 'decision.deferred.dueTitle' : 'decision.deferred.title',
      )}
      message={
        isDue
          ? t('decision.deferred.dueMessage')
          : t('decision.deferred.message', {
              date: formatDate(deferredUntil, 'weekdayDayMonth'),
            })
      }
      onUndo={onUndo}
    >
      <WaitSelector selectedDayCount={selectedDayCount} onSelect={selectWait} />
    </OutcomeCard>
  );
}
