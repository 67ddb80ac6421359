import fc from 'fast-check';
import { roundToShopPrice } from './roundToShopPrice';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const minorUnitsArbitrary = fc.constantFrom(0, 2, 3);

/** Amounts spread evenly over the orders of magnitude from `10^minExponent` to `10^12`. */
function createAmountArbitrary(minExponent) {
  return fc
    .integer({ min: minExponent * 1000, max: 12000 })
    .map(milliExponent => 10 ** (milliExponent / 1000));
}

it.each([
  ['EUR', 0.68, 0.7, 2],
  ['EUR', 2.86, 2.9, 2],
  ['EUR', 88.02, 90, 2],
  ['EUR', 99.99, 100, 2],
  ['EUR', 1072.1, 1100, 2],
  ['JPY', 7.4, 7, 0],
  ['JPY', 434.6, 450, 0],
  ['JPY', 15748, 16000, 0],
  ['KWD', 0.0862, 0.085, 3],
  ['KWD', 1.2004, 1.2, 3],
  ['EGP', 7.31, 7.5, 2],
  ['EGP', 324.8, 300, 2],
  ['IDR', 22124, 22000, 0],
  ['IDR', 11710709, 12000000, 0],
  ['VND', 6749, 6500, 0],
  ['VND', 187471, 190000, 0],
])('rounds %s %d to %d', (_, amount, expectedPrice, minorUnits) => {
  expect(roundToShopPrice(amount, minorUnits)).toBe(expectedPrice);
});

it.each([
  [0, 1],
  [2, 0.01],
  [3, 0.001],
])(
  'returns at least one minor unit when minorUnits is %d',
  (minorUnits, expectedPrice) => {
    expect(roundToShopPrice(0.0001, minorUnits)).toBe(expectedPrice);
  },
);

it.each([0, -5, NaN, Infinity])('rejects an amount of %d', amount => {
  expect(() => roundToShopPrice(amount, 2)).toThrow(RangeError);
});

it('returns no more fraction digits than minorUnits', () => {
  fc.assert(
    fc.property(
      createAmountArbitrary(-4),
      minorUnitsArbitrary,
      (amount, minorUnits) => {
        const price = roundToShopPrice(amount, minorUnits);

        expect(Number(price.toFixed(minorUnits))).toBe(price);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('never rounds a larger amount to a lower price', () => {
  fc.assert(
    fc.property(
      createAmountArbitrary(-4),
      minorUnitsArbitrary,
      (amount, minorUnits) => {
        expect(
          roundToShopPrice(amount * 1.02, minorUnits),
        ).toBeGreaterThanOrEqual(roundToShopPrice(amount, minorUnits));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('changes an amount of at least 10 by less than 8%', () => {
  fc.assert(
    fc.property(
      createAmountArbitrary(1),
      minorUnitsArbitrary,
      (amount, minorUnits) => {
        const price = roundToShopPrice(amount, minorUnits);

        expect(Math.abs(price / amount - 1)).toBeLessThan(0.08);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
