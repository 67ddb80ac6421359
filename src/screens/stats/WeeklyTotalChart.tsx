import type { Stats } from '../../domain/stats/calculateStats';
import { useFormatter } from '../../i18n/useFormatter';
import { BarSeries } from './BarSeries';
import { formatWeekRange } from './formatWeekRange';
import { WeekChart } from './WeekChart';

export function WeeklyTotalChart({
  stats: { weeks, allWeeks },
}: {
  stats: Stats;
}) {
  const formatter = useFormatter();
  const { t, formatHours } = formatter;
  const highestWeek = weeks.reduce((highest, week) =>
    week.minutes > highest.minutes ? week : highest,
  );
  const summary =
    allWeeks.entryCount === 0
      ? t('stats.noSpending')
      : t('stats.weekly.summary', {
          total: formatHours(allWeeks.minutes),
          weekCount: weeks.length,
          week: formatWeekRange(highestWeek, formatter),
          maximum: formatHours(highestWeek.minutes),
        });

  return (
    <WeekChart
      title={t('stats.weekly.title')}
      weeks={weeks}
      metric="minutes"
      series={BarSeries}
      summary={summary}
    />
  );
}
