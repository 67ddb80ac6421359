import fc from 'fast-check';
import { addDays } from '../dates/LocalDate';
import { toWorkTime } from '../workTime/WorkTime';
import { createGuessScale } from './createGuessScale';
import { rateGuessCloseness } from './rateGuessCloseness';

const FULL_TIME = { weeklyHours: 40, hoursPerDay: 8 };

function createHundredthsArbitrary(min, max) {
  return fc
    .integer({ min: min * 100, max: max * 100 })
    .map(hundredths => hundredths / 100);
}

const optionsArbitrary = fc.record({
  // From 0.6 seconds to 80 million full-time years.
  actualMinutes: fc
    .noBias(fc.integer({ min: -20_000, max: 130_000 }))
    .map(exponent => 10 ** (exponent / 10_000)),
  workSchedule: fc.record({
    weeklyHours: createHundredthsArbitrary(1, 80),
    hoursPerDay: createHundredthsArbitrary(1, 16),
  }),
  date: fc.nat(40_000).map(dayCount => addDays('1969-12-31', dayCount)),
});

function expectForAnyScale(expectScale) {
  fc.assert(
    fc.property(optionsArbitrary, options => {
      expectScale({ ...options, ...createGuessScale(options) });
    }),
    { seed: 6, numRuns: 300 },
  );
}

function createScalesForYear(actualMinutes) {
  return Array.from({ length: 365 }, (_, dayCount) =>
    createGuessScale({
      actualMinutes,
      workSchedule: FULL_TIME,
      date: addDays('2027-01-01', dayCount),
    }),
  );
}

describe('for any work time, schedule and date', () => {
  it('has 25 stops', () => {
    expectForAnyScale(({ stopMinutes }) => {
      expect(stopMinutes).toHaveLength(25);
    });
  });

  it('orders the stops from short to long', () => {
    expectForAnyScale(({ stopMinutes }) => {
      expect(stopMinutes).toEqual(
        [...stopMinutes].sort((first, second) => first - second),
      );
    });
  });

  it('displays no stop like another stop or the answer', () => {
    expectForAnyScale(({ stopMinutes, actualMinutes, workSchedule }) => {
      const displays = [...stopMinutes, actualMinutes].map(minutes =>
        JSON.stringify(toWorkTime(minutes, workSchedule)),
      );

      expect(new Set(displays).size).toBe(26);
    });
  });

  it('has a stop above the answer', () => {
    expectForAnyScale(({ stopMinutes, actualMinutes }) => {
      expect(stopMinutes.at(-1)).toBeGreaterThan(actualMinutes);
    });
  });

  it('has a stop below an answer that displays as a minute or more', () => {
    expectForAnyScale(({ stopMinutes, actualMinutes }) => {
      fc.pre(actualMinutes >= 0.5);

      expect(stopMinutes[0]).toBeLessThan(actualMinutes);
    });
  });

  it('has a stop that earns three stars', () => {
    expectForAnyScale(({ stopMinutes, actualMinutes }) => {
      const starCounts = stopMinutes.map(
        guessMinutes =>
          rateGuessCloseness({ guessMinutes, actualMinutes }).starCount,
      );

      expect(starCounts).toContain(3);
    });
  });

  it('starts on a stop', () => {
    expectForAnyScale(({ stopMinutes, initialIndex }) => {
      expect(stopMinutes[initialIndex]).toBeGreaterThan(0);
    });
  });
});

describe('over a year', () => {
  it.each([1, 17, 260, 2784, 5e6, 1e12])(
    'starts above an answer of %d minutes about half of the time',
    actualMinutes => {
      const higherStartCount = createScalesForYear(actualMinutes).filter(
        scale => scale.stopMinutes[scale.initialIndex] > actualMinutes,
      ).length;

      expect(higherStartCount / 365).toBeCloseTo(0.5, 1);
    },
  );

  function listAnswerIndexes() {
    return createScalesForYear(50_000).map(({ stopMinutes }) =>
      stopMinutes.findIndex(minutes => minutes > 50_000),
    );
  }

  it('puts the answer in each of the 24 intervals between stops', () => {
    expect(new Set(listAnswerIndexes()).size).toBe(24);
  });

  it('never puts the answer in the interval of the previous day', () => {
    const repeatedIndexes = listAnswerIndexes().filter(
      (answerIndex, dayIndex, answerIndexes) =>
        answerIndex === answerIndexes[dayIndex - 1],
    );

    expect(repeatedIndexes).toEqual([]);
  });
});

it.each([
  [5.8, [4, 5, 6, 8]],
  [5, [3.5, 4.5, 5.5, 7]],
])(
  'surrounds an answer of %d workdays with the stops %j',
  (actualWorkdays, expectedWorkdays) => {
    const { stopMinutes } = createGuessScale({
      actualMinutes: actualWorkdays * 480,
      workSchedule: FULL_TIME,
      date: '2027-01-09',
    });
    const nearbyWorkdays = stopMinutes
      .map(minutes => minutes / 480)
      .filter(workdays => workdays > 3 && workdays < 9);

    expect(nearbyWorkdays).toEqual(expectedWorkdays);
  },
);
