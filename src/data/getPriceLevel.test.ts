import { getPriceLevel } from './getPriceLevel';

it.each([
  ['US', 1],
  ['DE', 0.812],
  ['CH', 1.282],
  ['EG', 0.156],
])('returns the price level of %s, %d', (country, expectedLevel) => {
  expect(getPriceLevel(country)).toBe(expectedLevel);
});

it.each(['TW', 'VE'])(
  'returns 1 for %s, which has no value since 2020',
  country => {
    expect(getPriceLevel(country)).toBe(1);
  },
);
