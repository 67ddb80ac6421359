import { toLocalDate } from '../../domain/dates/LocalDate';
import { RATES_BASE_CURRENCY } from '../../domain/rates/ExchangeRates';
import { isRateRefreshDue } from '../../domain/rates/rateAge';
import type { SliceContext } from '../SliceContext';

export function createRatesSlice({
  store,
  persistence,
  services: { clock, ratesSource },
}: SliceContext) {
  /** Never rejects. A failure keeps the cache. */
  async function refreshRates(): Promise<'updated' | 'failed'> {
    try {
      const exchangeRates = await ratesSource.getRates(RATES_BASE_CURRENCY);
      const fetchedAt = clock.getCurrentTime().toISOString();
      await persistence.updateData(() => ({
        rateCache: { ...exchangeRates, fetchedAt },
      }));
      return 'updated';
    } catch {
      return 'failed';
    }
  }

  /** Calls `onFailure` at most once per local date. */
  async function refreshRatesIfDue(onFailure: () => void): Promise<void> {
    if (!isRateRefreshDue(store.getState().rateCache, clock.getCurrentTime())) {
      return;
    }
    if ((await refreshRates()) === 'updated') {
      return;
    }
    await persistence.runTransaction(
      async ({ ratesFailureDate }, saveChanges) => {
        const today = toLocalDate(clock.getCurrentTime());
        if (ratesFailureDate !== today) {
          onFailure();
          // If this write fails, the only effect is that the notice can repeat.
          await saveChanges({ ratesFailureDate: today }).catch(() => undefined);
        }
      },
    );
  }

  return { refreshRates, refreshRatesIfDue };
}
