import type { WeekTotal } from '../../domain/stats/calculateStats';
import type { Formatter } from '../../i18n/createFormatter';

export function formatWeekRange(
  { firstDate, lastDate }: WeekTotal,
  { t, formatDate }: Formatter,
): string {
  return t('stats.weekRange', {
    firstDate: formatDate(firstDate, 'dayMonth'),
    lastDate: formatDate(lastDate, 'dayMonth'),
  });
}
