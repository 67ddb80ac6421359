import { convertMoney, convertMoneyWithNewestRates } from './convertMoney';

const OLDER_RATES = {
  base: 'EUR',
  date: '2026-09-01',
  rates: { USD: 1.25, JPY: 150 },
};
const NEWER_RATES = { base: 'EUR', date: '2027-01-08', rates: { USD: 2 } };
const PRICE = { amount: 20, currency: 'USD' };

describe('convertMoney', () => {
  it('converts to the base currency and reports the rate date', () => {
    expect(convertMoney(PRICE, 'EUR', OLDER_RATES)).toEqual({
      amount: 16,
      currency: 'EUR',
      rateDate: '2026-09-01',
    });
  });

  it('derives a cross rate', () => {
    expect(convertMoney(PRICE, 'JPY', OLDER_RATES).amount).toBe(2400);
  });

  it('needs no rates for the same currency', () => {
    expect(convertMoney(PRICE, 'USD', null)).toEqual(PRICE);
  });

  it.each([
    ['there are no rates', null],
    ['the rates lack a currency', NEWER_RATES],
  ])('returns undefined when %s', (_, exchangeRates) => {
    expect(convertMoney(PRICE, 'JPY', exchangeRates)).toBeUndefined();
  });
});

describe('convertMoneyWithNewestRates', () => {
  it('uses the newer rates', () => {
    expect(
      convertMoneyWithNewestRates(PRICE, 'EUR', [OLDER_RATES, NEWER_RATES])
        .amount,
    ).toBe(10);
  });

  it('uses the older rates when the newer lack a currency', () => {
    expect(
      convertMoneyWithNewestRates(PRICE, 'JPY', [OLDER_RATES, NEWER_RATES])
        .amount,
    ).toBe(2400);
  });
});
