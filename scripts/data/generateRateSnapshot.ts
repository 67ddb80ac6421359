import { CURRENCY_CODES } from '../../src/data/currencies';
import { RATES_BASE_CURRENCY } from '../../src/domain/rates/ExchangeRates';
import { readPackageJson, writeDataJson } from './locale/jsonFiles';

const SIGNIFICANT_DIGITS = 6;

const source = readPackageJson<{ date: string; eur: Record<string, number> }>(
  '@fawazahmed0/currency-api/v1/currencies/eur.json',
);

function getSourceRate(currency: string): number {
  const rate = source.eur[currency.toLowerCase()];
  if (rate === undefined || rate <= 0) {
    throw new RangeError(`rate of ${currency} must be positive, got ${rate}`);
  }
  return Number(rate.toPrecision(SIGNIFICANT_DIGITS));
}

writeDataJson('snapshotRates.json', {
  base: RATES_BASE_CURRENCY,
  date: source.date,
  rates: Object.fromEntries(
    CURRENCY_CODES.map(currency => [currency, getSourceRate(currency)]),
  ),
});
