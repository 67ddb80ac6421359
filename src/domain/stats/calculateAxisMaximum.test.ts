import { calculateAxisMaximum } from './calculateAxisMaximum';

describe('calculateAxisMaximum', () => {
  it.each([
    [0.03, 2],
    [13, 16],
    [60, 60],
    [61, 120],
    [520, 600],
    [1700, 1800],
  ])(
    'rounds a single value of %d minutes up to %d',
    (minutes, expectedMaximum) => {
      expect(calculateAxisMaximum([0, minutes])).toBe(expectedMaximum);
    },
  );

  it('returns one hour without data', () => {
    expect(calculateAxisMaximum([0, 0])).toBe(60);
  });

  it('leaves a single outlier above the axis', () => {
    expect(calculateAxisMaximum([300, 720_000, 520, 400])).toBe(600);
  });

  it('finds no outlier among fewer than four values', () => {
    expect(calculateAxisMaximum([0, 5, 10, 520])).toBe(600);
  });
});
