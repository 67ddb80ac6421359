import { WEEKLY_HOURS_RANGE } from './Profile';
import { stepHours } from './stepHours';

it.each([
  [40, 1, 41],
  [40, -1, 39],
  [37.5, 1, 38],
  [37.5, -1, 37],
  [8, -0.5, 7.5],
  [7.8, 0.5, 8],
  [80, 1, 80],
  [1, -1, 1],
])('steps %d hours by %d to %d', (hours, step, expected) => {
  expect(stepHours(hours, step, WEEKLY_HOURS_RANGE)).toBe(expected);
});
