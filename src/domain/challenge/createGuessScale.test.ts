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

function createDailyScales(actualMinutes, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    createGuessScale({
      actualMinutes,
      workSchedule: FULL_TIME,
      date: addDays('2027-01-01', dayIndex),
    }),
  );
}

describe('for any work time, schedule and date', () => {
  it('has 11 stops', () => {
    expectForAnyScale(({ stopMinutes }) => {
      expect(stopMinutes).toHaveLength(11);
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

      expect(new Set(displays).size).toBe(12);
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

  it('has a stop between the start and an answer of 3 minutes or more', () => {
    expectForAnyScale(({ stopMinutes, initialIndex, actualMinutes }) => {
      fc.pre(actualMinutes >= 3);
      const firstHigherIndex = stopMinutes.findIndex(
        minutes => minutes > actualMinutes,
      );

      expect([firstHigherIndex - 1, firstHigherIndex]).not.toContain(
        initialIndex,
      );
    });
  });
});

describe('over many dates', () => {
  const ACTUAL_MINUTES = 11_000;
  const scales = createDailyScales(ACTUAL_MINUTES, 3650);
  const answerIndexes = scales.map(({ stopMinutes }) =>
    stopMinutes.findIndex(minutes => minutes > ACTUAL_MINUTES),
  );

  function getStartMinutes({ stopMinutes, initialIndex }) {
    return stopMinutes[initialIndex];
  }

  function isStartAboveAnswer(scale) {
    return getStartMinutes(scale) > ACTUAL_MINUTES;
  }

  function calculateMatchFraction(items, isMatch) {
    return items.filter(isMatch).length / items.length;
  }

  it('spans a factor of 10', () => {
    const ratios = scales.map(
      ({ stopMinutes }) => stopMinutes.at(-1) / stopMinutes[0],
    );

    expect(new Set(ratios)).toEqual(new Set([10]));
  });

  it('starts within a factor of 2.1 of the answer', () => {
    const ratios = scales.map(scale => getStartMinutes(scale) / ACTUAL_MINUTES);

    expect(Math.min(...ratios)).toBeGreaterThan(1 / 2.1);
    expect(Math.max(...ratios)).toBeLessThan(2.1);
  });

  it.each([3, 17, 260, 2784, 5e6])(
    'never starts on a stop that earns three stars for an answer of %d minutes',
    actualMinutes => {
      const starCounts = createDailyScales(actualMinutes, 365)
        .map(getStartMinutes)
        .map(
          guessMinutes =>
            rateGuessCloseness({ guessMinutes, actualMinutes }).starCount,
        );

      expect(starCounts).not.toContain(3);
    },
  );

  it.each([1, 17, 260, 2784, 5e6])(
    'starts above an answer of %d minutes about half of the time',
    actualMinutes => {
      const fraction = calculateMatchFraction(
        createDailyScales(actualMinutes, 365),
        scale => getStartMinutes(scale) > actualMinutes,
      );

      expect(fraction).toBeCloseTo(0.5, 1);
    },
  );

  it.each([3, 4, 5, 6, 7])(
    'starts above the answer on about half of the dates that start at index %d',
    index => {
      const matchingScales = scales.filter(
        ({ initialIndex }) => initialIndex === index,
      );

      expect(
        calculateMatchFraction(matchingScales, isStartAboveAnswer),
      ).toBeCloseTo(0.5, 1);
    },
  );

  it('starts above the answer on about half of the dates that follow such a start', () => {
    const followingScales = scales
      .slice(1)
      .filter((_, previousIndex) => isStartAboveAnswer(scales[previousIndex]));

    expect(
      calculateMatchFraction(followingScales, isStartAboveAnswer),
    ).toBeCloseTo(0.5, 1);
  });

  it('puts the answer in each of the 10 intervals between stops', () => {
    expect(new Set(answerIndexes).size).toBe(10);
  });

  it('moves the answer to another interval on over 80% of dates', () => {
    const fraction = calculateMatchFraction(
      answerIndexes,
      (answerIndex, dayIndex) => answerIndex !== answerIndexes[dayIndex - 1],
    );

    expect(fraction).toBeGreaterThan(0.8);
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
