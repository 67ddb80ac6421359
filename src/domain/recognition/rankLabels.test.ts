import { rankLabels } from './rankLabels';

const LABELS = ['apple', 'book', 'car', 'desk'];

describe('rankLabels', () => {
  it('returns the three most likely products, highest first', () => {
    expect(rankLabels([0.1, 0.5, 0.05, 0.3, 0.05], LABELS)).toEqual([
      { label: 'book', confidence: 0.5 },
      { label: 'desk', confidence: 0.3 },
      { label: 'apple', confidence: 0.1 },
    ]);
  });

  it('keeps confidences low when the photo is most likely no product', () => {
    const [topCandidate] = rankLabels([0.01, 0.02, 0.04, 0.03, 0.9], LABELS);

    expect(topCandidate).toEqual({ label: 'car', confidence: 0.04 });
  });

  it('rejects the output of a model that has other labels', () => {
    expect(() => rankLabels([0.5, 0.5], LABELS)).toThrow(
      'probabilities must have 5 values, got 2',
    );
  });
});
