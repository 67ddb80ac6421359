import fc from 'fast-check';
import { createWorkTimeGrid } from './createWorkTimeGrid';

const FULL_TIME = { weeklyHours: 40, hoursPerDay: 8 };
const YEAR_MINUTES = 124_800;

it.each([
  [15, 'hour', 12, [3]],
  [510, 'workday', 8, [8, 0.5]],
  [2400, 'workday', 8, [8, 8, 8, 8, 8]],
  [6240, 'week', 5, [5, 5, 3]],
  [12.5 * YEAR_MINUTES, 'decade', 10, [10, 2.5, 0, 0]],
])(
  'draws %d minutes with one row per %s',
  (minutes, rowUnit, cellsPerRow, filledCellCounts) => {
    expect(createWorkTimeGrid(minutes, FULL_TIME)).toMatchObject({
      rowUnit,
      cellsPerRow,
      filledCellCounts,
    });
  },
);

it('draws half a year as six rows', () => {
  expect(
    createWorkTimeGrid(YEAR_MINUTES / 2, FULL_TIME).filledCellCounts,
  ).toHaveLength(6);
});

it('counts 100 years as 2.5 working lives', () => {
  expect(
    createWorkTimeGrid(100 * YEAR_MINUTES, FULL_TIME).workingLifeCount,
  ).toBe(2.5);
});

it('has at most 12 rows of 31 cells for any duration and schedule', () => {
  const schedules = fc.record({
    weeklyHours: fc.integer({ min: 1, max: 80 }),
    hoursPerDay: fc.integer({ min: 1, max: 16 }),
  });
  const durations = fc
    .integer({ min: -200, max: 800 })
    .map(exponent => 10 ** (exponent / 100));
  fc.assert(
    fc.property(durations, schedules, (minutes, schedule) => {
      const grid = createWorkTimeGrid(minutes, schedule);
      return grid.filledCellCounts.length <= 12 && grid.cellsPerRow <= 31;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
