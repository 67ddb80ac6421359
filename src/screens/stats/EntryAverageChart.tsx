import type { Stats } from '../../domain/stats/calculateStats';
import { useFormatter } from '../../i18n/useFormatter';
import { FittedText } from '../../ui/FittedText';
import { LineSeries } from './LineSeries';
import { WeekChart } from './WeekChart';

export function EntryAverageChart({
  stats: { weeks, allWeeks },
}: {
  stats: Stats;
}) {
  const { t, formatHours } = useFormatter();
  const { entryCount, averageMinutes } = allWeeks;
  const summary =
    entryCount === 0
      ? t('stats.noSpending')
      : t('stats.average.summary', {
          count: entryCount,
          weekCount: weeks.length,
        });

  return (
    <WeekChart
      title={t('stats.average.title')}
      weeks={weeks}
      metric="averageMinutes"
      series={LineSeries}
      summary={summary}
    >
      {entryCount > 0 && <FittedText>{formatHours(averageMinutes)}</FittedText>}
    </WeekChart>
  );
}
