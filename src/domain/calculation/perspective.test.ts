import { createCalculation } from '../../../dev/fixtures/createCalculation';
import { createProfile } from '../../../dev/fixtures/createProfile';
import {
  calculateDisposableMinutes,
  calculateMinutesPerUse,
  calculateSalaryShare,
} from './perspective';

const FIELDS = { price: 150, createdAt: '2027-01-09T08:00:00.000Z' };

describe('calculateSalaryShare', () => {
  it('returns 0.05 for a price of 150 at 3000 per month', () => {
    expect(calculateSalaryShare(createCalculation(FIELDS))).toBe(0.05);
  });

  it('uses the converted amount of a foreign price', () => {
    const calculation = createCalculation({
      ...FIELDS,
      price: 48_000,
      currency: 'JPY',
      priceInProfileCurrency: 300,
    });

    expect(calculateSalaryShare(calculation)).toBe(0.1);
  });
});

describe('calculateDisposableMinutes', () => {
  it('returns 1300 minutes for a price of 150 with 1200 left per month', () => {
    const profileSnapshot = createProfile({ monthlyFixedCosts: 1800 });

    expect(
      calculateDisposableMinutes(
        createCalculation({ ...FIELDS, profileSnapshot }),
      ),
    ).toBeCloseTo(1300);
  });

  it('returns undefined without monthlyFixedCosts', () => {
    expect(
      calculateDisposableMinutes(createCalculation(FIELDS)),
    ).toBeUndefined();
  });
});

describe('calculateMinutesPerUse', () => {
  it('returns 5.2 minutes for 520 minutes and 100 uses', () => {
    expect(
      calculateMinutesPerUse(
        createCalculation({ ...FIELDS, expectedUseCount: 100 }),
      ),
    ).toBeCloseTo(5.2);
  });

  it('returns undefined without expectedUseCount', () => {
    expect(calculateMinutesPerUse(createCalculation(FIELDS))).toBeUndefined();
  });
});
