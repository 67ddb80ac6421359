import { rateGuessCloseness } from './rateGuessCloseness';

it.each([
  [85, 100, 3],
  [115, 100, 3],
  [116, 100, 2],
  [65, 100, 2],
  [136, 100, 1],
  [40, 100, 1],
  [39, 100, 0],
  [161, 100, 0],
  [1, 0.05, 3],
  [4, 2.6, 3],
  [5, 2.6, 0],
])(
  'rates a guess of %d for %d actual minutes with %d stars',
  (guessMinutes, actualMinutes, expectedStarCount) => {
    const { starCount } = rateGuessCloseness({ guessMinutes, actualMinutes });

    expect(starCount).toBe(expectedStarCount);
  },
);

it.each([
  [150, 0.25],
  [600, 2],
])(
  'measures a guess of %d for 200 actual minutes as an error of %d',
  (guessMinutes, expectedError) => {
    const closeness = rateGuessCloseness({ guessMinutes, actualMinutes: 200 });

    expect(closeness.relativeError).toBe(expectedError);
  },
);
