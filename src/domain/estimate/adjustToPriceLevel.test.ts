import { adjustToPriceLevel } from './adjustToPriceLevel';

it.each([
  ['local', 0.25, 25],
  ['local', 1.3, 130],
  ['mixed', 0.25, 81.23],
  ['global', 0.25, 100],
])(
  'adjusts 100 in a %s market at price level %d to %d',
  (market, priceLevel, expectedPrice) => {
    expect(adjustToPriceLevel(100, market, priceLevel)).toBeCloseTo(
      expectedPrice,
    );
  },
);
