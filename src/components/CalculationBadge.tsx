import { calculateYearlyMinutes } from '../domain/calculation/calculateYearlyMinutes';
import type { Calculation } from '../domain/calculation/Calculation';
import { countDaysBetween } from '../domain/dates/LocalDate';
import { useToday } from '../hooks/useToday';
import { useFormatter } from '../i18n/useFormatter';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

/** The status of an entry. An undecided recurring price shows its yearly work time instead. */
export function CalculationBadge({
  calculation,
}: {
  calculation: Calculation;
}) {
  const { t, formatWorkTime } = useFormatter();
  const today = useToday();
  const { source, decision, deferredUntil, recurrence, profileSnapshot } =
    calculation;

  if (source === 'challenge') {
    return <Badge label={t('history.badge.challenge')} />;
  }
  if (decision === 'skipped') {
    return <Badge tone="success" label={t('history.badge.skipped')} />;
  }
  if (decision === 'purchased') {
    return <Badge label={t('history.badge.purchased')} />;
  }
  if (deferredUntil) {
    const remainingDayCount = countDaysBetween(today, deferredUntil);
    return remainingDayCount > 0 ? (
      <Badge
        tone="warning"
        label={t('history.badge.deferred', { count: remainingDayCount })}
      />
    ) : (
      <Badge tone="primary" label={t('history.badge.due')} />
    );
  }

  const yearlyMinutes = calculateYearlyMinutes(calculation);
  if (yearlyMinutes === undefined || recurrence === 'yearly') {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {t('history.recurring.yearly', {
        value: formatWorkTime(yearlyMinutes, profileSnapshot),
      })}
    </Text>
  );
}
