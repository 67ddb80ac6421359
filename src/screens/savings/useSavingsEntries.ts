import { useMemo } from 'react';
import { listDeferredCalculations } from '../../domain/calculation/deferral';
import { listSkippedCalculations } from '../../domain/calculation/listSkippedCalculations';
import { sumSkippedMinutes } from '../../domain/stats/sumSkippedMinutes';
import { getMonthRange } from '../../domain/stats/TimeRange';
import { useFocusedCalculations } from '../../hooks/useFocusedCalculations';
import { useToday } from '../../hooks/useToday';
import { useVisibleCalculations } from '../../hooks/useVisibleCalculations';

/** The free limit shortens only `skippedEntries`. The waiting list and the totals cover every entry. */
export function useSavingsEntries() {
  const today = useToday();
  const calculations = useFocusedCalculations();
  const { visibleCalculations } = useVisibleCalculations();

  return useMemo(() => {
    const skippedEntries = listSkippedCalculations(visibleCalculations);
    const totalSkippedCount = calculations.filter(
      ({ decision }) => decision === 'skipped',
    ).length;
    return {
      deferredEntries: listDeferredCalculations(calculations),
      skippedEntries,
      hiddenSkippedCount: totalSkippedCount - skippedEntries.length,
      monthMinutes: sumSkippedMinutes(calculations, getMonthRange(today)),
      totalMinutes: sumSkippedMinutes(calculations),
    };
  }, [calculations, visibleCalculations, today]);
}
