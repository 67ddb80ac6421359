import type { ExchangeRates } from '../../domain/rates/ExchangeRates';

export interface RatesSource {
  /** Rejects on a timeout, a network error, an HTTP error or an invalid body. */
  getRates(base: string): Promise<ExchangeRates>;
}
