import { calculatePhraseCount } from './calculatePhraseCount';

describe('calculatePhraseCount', () => {
  it.each([
    [34, 3],
    [35, 4],
    [1564, 156],
    [364_120, 36_400],
  ])('rounds %d minutes to %d multiples of 10 minutes', (minutes, expected) => {
    const phrase = { comparison: 'multiple', referenceMinutes: 10 };

    expect(calculatePhraseCount(phrase, { minutes, payShare: 1 })).toBe(
      expected,
    );
  });

  it('counts months of pay from payShare', () => {
    const phrase = { comparison: 'payMonths' };

    expect(calculatePhraseCount(phrase, { minutes: 1, payShare: 69.3 })).toBe(
      69,
    );
  });

  it('returns undefined for a phrase that counts nothing', () => {
    const phrase = { comparison: 'about', referenceMinutes: 90 };

    expect(
      calculatePhraseCount(phrase, { minutes: 90, payShare: 1 }),
    ).toBeUndefined();
  });
});
