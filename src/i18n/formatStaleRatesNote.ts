import type { LocalDate } from '../domain/dates/LocalDate';
import { isRateStale } from '../domain/rates/rateAge';
import type { Formatter } from './createFormatter';

/** Returns "Rates from <date>" if the rates were stale on `conversionDate`. */
export function formatStaleRatesNote(
  rateDate: LocalDate | undefined,
  conversionDate: LocalDate,
  { t, formatDate }: Formatter,
): string | undefined {
  return rateDate && isRateStale(rateDate, conversionDate)
    ? t('app.ratesFrom', { date: formatDate(rateDate, 'dayMonthYear') })
    : undefined;
}
