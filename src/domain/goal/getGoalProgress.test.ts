import { createGoal } from '../../../dev/fixtures/createGoal';
import { getGoalProgress } from './getGoalProgress';

it.each([
  [[], { savedAmount: 0, remainingAmount: 1200, savedFraction: 0 }],
  [[100, 200], { savedAmount: 300, remainingAmount: 900, savedFraction: 0.25 }],
  [[1500], { savedAmount: 1500, remainingAmount: 0, savedFraction: 1 }],
])(
  'measures the contributions %j against a target of 1200',
  (amounts, expected) => {
    expect(getGoalProgress(createGoal(amounts))).toEqual(expected);
  },
);

it('leaves no floating-point remainder', () => {
  expect(
    getGoalProgress(createGoal([0.7, 0.1], { targetAmount: 0.8 })),
  ).toEqual({
    savedAmount: 0.8,
    remainingAmount: 0,
    savedFraction: 1,
  });
});
