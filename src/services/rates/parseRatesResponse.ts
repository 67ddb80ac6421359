import { z } from 'zod';
import { countDaysBetween } from '../../domain/dates/LocalDate';
import type { ExchangeRates } from '../../domain/rates/ExchangeRates';

const MAX_ROW_AGE_DAYS = 7;

const rateRowSchema = z.object({
  date: z.iso.date(),
  quote: z.string(),
  rate: z.number().positive(),
});

/**
 * Maps a Frankfurter v2 body to `ExchangeRates`. Throws unless `body` is a list of positive rates
 * for `base`.
 */
export function parseRatesResponse(body: unknown, base: string): ExchangeRates {
  const rows = z
    .array(rateRowSchema.extend({ base: z.literal(base) }))
    .parse(body)
    .filter(row => row.quote !== base);

  // Each row has its own date. The median is unaffected by an outdated or postdated row.
  const sortedDates = rows.map(row => row.date).sort();
  const medianDate = sortedDates[Math.floor(sortedDates.length / 2)];
  if (medianDate === undefined) {
    throw new Error(`The response has no rates for base ${base}`);
  }

  const currentRows = rows.filter(
    row => countDaysBetween(row.date, medianDate) <= MAX_ROW_AGE_DAYS,
  );
  return {
    base,
    date: medianDate,
    rates: Object.fromEntries(currentRows.map(row => [row.quote, row.rate])),
  };
}
