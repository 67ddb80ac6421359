import fc from 'fast-check';
import { createGoal } from '../../../dev/fixtures/createGoal';
import { changeGoalCurrency } from './changeGoalCurrency';
import { getGoalProgress } from './getGoalProgress';

it('scales each contribution to the new currency', () => {
  expect(
    changeGoalCurrency(createGoal([100, 300]), 'JPY', {
      targetAmount: 200_000,
      savedAmount: 64_000,
      minorUnits: 0,
    }),
  ).toEqual(
    createGoal([16_000, 48_000], { currency: 'JPY', targetAmount: 200_000 }),
  );
});

it('rounds each contribution to the minor units of the new currency', () => {
  const goal = changeGoalCurrency(createGoal([1, 1, 1]), 'JPY', {
    targetAmount: 200_000,
    savedAmount: 500,
    minorUnits: 0,
  });

  expect(goal.contributions.map(({ amount }) => amount)).toEqual([
    167, 166, 167,
  ]);
});

it.each([[[]], [[100, 300]]])(
  'leaves no contribution of %j when savedAmount is 0',
  amounts => {
    const goal = changeGoalCurrency(createGoal(amounts), 'USD', {
      targetAmount: 1300,
      savedAmount: 0,
      minorUnits: 2,
    });

    expect(goal.contributions).toEqual([]);
  },
);

it('makes the contributions add up to savedAmount', () => {
  const amountArbitrary = fc
    .integer({ min: 1, max: 1e9 })
    .map(cents => cents / 100);

  fc.assert(
    fc.property(
      fc.array(amountArbitrary, { minLength: 1 }),
      amountArbitrary,
      (amounts, savedAmount) => {
        const goal = changeGoalCurrency(createGoal(amounts), 'USD', {
          targetAmount: 1300,
          savedAmount,
          minorUnits: 2,
        });

        expect(getGoalProgress(goal).savedAmount).toBe(savedAmount);
      },
    ),
    { seed: 1 },
  );
});
