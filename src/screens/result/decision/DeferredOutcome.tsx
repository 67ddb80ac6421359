import { OutcomeCard } from '../../../components/decision/OutcomeCard';
import {
  countWaitDays,
  isDecisionDue,
  WAIT_DAY_COUNTS,
  type DeferredCalculation,
} from '../../../domain/calculation/deferral';
import { useToday } from '../../../hooks/useToday';
import { useFormatter } from '../../../i18n/useFormatter';
import { ChipGroup } from '../../../ui/ChipGroup';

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
      <ChipGroup
        hasEqualWidths
        label={t('decision.deferred.duration')}
        options={WAIT_DAY_COUNTS.map(value => ({
          value,
          label: t('decision.deferred.days', { count: value }),
        }))}
        selectedValue={
          isDue ? undefined : countWaitDays(calculation, deferredUntil)
        }
        onSelect={onSelectWait}
      />
    </OutcomeCard>
  );
}
