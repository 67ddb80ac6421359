import { createGoal } from '../../../dev/fixtures/createGoal';
import { isGoalComplete } from './isGoalComplete';

it.each([
  [1199.99, false],
  [1200, true],
  [1300, true],
])('with %d of 1200 saved returns %s', (amount, expected) => {
  expect(isGoalComplete(createGoal([amount]))).toBe(expected);
});

it('returns true for a goal that was marked complete below its target', () => {
  expect(
    isGoalComplete(
      createGoal([100], { completedAt: '2027-01-09T08:00:00.000Z' }),
    ),
  ).toBe(true);
});
