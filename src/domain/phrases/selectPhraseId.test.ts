import { selectPhraseId } from './selectPhraseId';

const selection = {
  phrases: [
    { id: 'short', minMinutes: 0, maxMinutes: 10 },
    { id: 'a', minMinutes: 20, maxMinutes: 60 },
    { id: 'b', minMinutes: 20, maxMinutes: 60 },
    { id: 'c', minMinutes: 20, maxMinutes: 60 },
  ],
  minutes: 30,
  recentPhraseIds: [],
  randomValue: 0,
};

describe('selectPhraseId', () => {
  it.each([
    [0, 'a'],
    [0.5, 'b'],
    [0.999, 'c'],
  ])('maps randomValue %d to candidate %s', (randomValue, expected) => {
    expect(selectPhraseId({ ...selection, randomValue })).toBe(expected);
  });

  it.each([
    [10, 'short'],
    [20, 'a'],
  ])('includes the range boundary %d', (minutes, expected) => {
    expect(selectPhraseId({ ...selection, minutes })).toBe(expected);
  });

  it('prefers an unseen candidate', () => {
    expect(selectPhraseId({ ...selection, recentPhraseIds: ['a', 'b'] })).toBe(
      'c',
    );
  });

  it('returns the least recently seen candidate when none is unseen', () => {
    const recentPhraseIds = ['short', 'b', 'c', 'a'];

    expect(selectPhraseId({ ...selection, recentPhraseIds })).toBe('b');
  });

  it('throws when no range contains minutes', () => {
    expect(() => selectPhraseId({ ...selection, minutes: 15 })).toThrow(
      'No phrase for minutes=15',
    );
  });
});
