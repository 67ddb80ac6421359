import axios from 'axios';
import { anonymousRequestConfig } from '../http/anonymousRequestConfig';
import { parseRatesResponse } from './parseRatesResponse';
import type { RatesSource } from './RatesSource';

export function createHttpRatesSource(ratesUrl: string): RatesSource {
  return {
    async getRates(base) {
      const response = await axios.get<unknown>(ratesUrl, {
        ...anonymousRequestConfig,
        params: { base },
      });
      return parseRatesResponse(response.data, base);
    },
  };
}
