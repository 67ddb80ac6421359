import { createCalculation } from '../../../dev/fixtures/createCalculation';
import { createGoal } from '../../../dev/fixtures/createGoal';
import {
  calculateGoalShare,
  suggestContributionAmount,
} from './priceAgainstGoal';

const createdAt = '2027-01-09T08:00:00.000Z';
const EURO_ENTRY = createCalculation({ price: 150, createdAt });
const DOLLAR_ENTRY = createCalculation({
  price: 120,
  currency: 'USD',
  priceInProfileCurrency: 111.1111,
  createdAt,
});
const DOLLAR_GOAL = createGoal([], { currency: 'USD' });

describe('calculateGoalShare', () => {
  it('divides the price by the remaining amount', () => {
    expect(calculateGoalShare(EURO_ENTRY, createGoal([600]))).toBe(0.25);
  });

  it('uses the original price when the goal is in that currency', () => {
    expect(calculateGoalShare(DOLLAR_ENTRY, DOLLAR_GOAL)).toBe(0.1);
  });

  it('does not compare different currencies', () => {
    expect(calculateGoalShare(EURO_ENTRY, DOLLAR_GOAL)).toBeUndefined();
  });

  it('returns undefined for a complete goal', () => {
    expect(calculateGoalShare(EURO_ENTRY, createGoal([1200]))).toBeUndefined();
  });
});

describe('suggestContributionAmount', () => {
  it('rounds the converted amount of a foreign price', () => {
    expect(suggestContributionAmount(DOLLAR_ENTRY, createGoal(), 2)).toBe(
      111.11,
    );
  });

  it('caps the price at the remaining amount', () => {
    expect(suggestContributionAmount(EURO_ENTRY, createGoal([1160]), 2)).toBe(
      40,
    );
  });

  it('suggests nothing across currencies', () => {
    expect(
      suggestContributionAmount(EURO_ENTRY, DOLLAR_GOAL, 2),
    ).toBeUndefined();
  });

  it('suggests nothing for a price that rounds to 0', () => {
    const calculation = createCalculation({
      price: 1,
      currency: 'IDR',
      priceInProfileCurrency: 0.00006,
      createdAt,
    });

    expect(
      suggestContributionAmount(calculation, createGoal(), 2),
    ).toBeUndefined();
  });
});
