import { appendRecentPhraseId } from './appendRecentPhraseId';

describe('appendRecentPhraseId', () => {
  it('appends an unseen id', () => {
    expect(appendRecentPhraseId(['a', 'b'], 'c')).toEqual(['a', 'b', 'c']);
  });

  it('moves a seen id to the end', () => {
    expect(appendRecentPhraseId(['a', 'b', 'c'], 'a')).toEqual(['b', 'c', 'a']);
  });
});
