import { RATE_SNAPSHOT } from '../../src/data/rateSnapshot';
import { toLocalDate } from '../../src/domain/dates/LocalDate';
import type { ExchangeRates } from '../../src/domain/rates/ExchangeRates';
import type { Clock } from '../../src/services/clock/Clock';
import type { RatesSource } from '../../src/services/rates/RatesSource';
import { simulateLatency } from './simulateLatency';

export const RATES_OUTCOMES = [
  'success',
  'delay',
  'networkError',
  'httpRefusal',
] as const;

interface FakeRatesSource extends RatesSource {
  outcome: (typeof RATES_OUTCOMES)[number];
  /** Replaces the default response: the bundled snapshot, dated today. */
  response?: ExchangeRates;
  readonly requestedBases: string[];
}

export function createFakeRatesSource(clock: Clock): FakeRatesSource {
  const ratesSource: FakeRatesSource = {
    outcome: 'success',
    requestedBases: [],
    async getRates(base) {
      ratesSource.requestedBases.push(base);
      if (ratesSource.outcome === 'delay') {
        await simulateLatency();
      }
      if (ratesSource.outcome === 'networkError') {
        throw new Error('Network Error');
      }
      if (ratesSource.outcome === 'httpRefusal') {
        throw new Error('Request failed with status code 429');
      }
      return (
        ratesSource.response ?? {
          ...RATE_SNAPSHOT,
          date: toLocalDate(clock.getCurrentTime()),
        }
      );
    },
  };
  return ratesSource;
}
