import { calculateMetrics } from './calculateMetrics';

function predictMugThenBowl(expectedLabel: string, confidence: number) {
  return {
    expectedLabel,
    candidates: [
      { label: 'mug', confidence },
      { label: 'bowl', confidence: 0.1 },
    ],
  };
}

describe('calculateMetrics', () => {
  const metrics = calculateMetrics([
    predictMugThenBowl('mug', 0.4),
    predictMugThenBowl('mug', 0.39),
    predictMugThenBowl('bowl', 0.8),
    predictMugThenBowl('vase', 0.2),
    predictMugThenBowl('vase', 0.2),
    predictMugThenBowl('background', 0.5),
    predictMugThenBowl('background', 0.2),
    predictMugThenBowl('background', 0.2),
  ]);

  it.each([
    ['top1Accuracy', 0.4],
    ['top3Accuracy', 0.6],
    ['precision', 0.5],
    ['recall', 0.2],
    ['falseAcceptRate', 0.3333],
  ])('calculates %s', (name, expected) => {
    expect(metrics[name]).toBe(expected);
  });

  it('has no false accept rate without negatives', () => {
    const { falseAcceptRate } = calculateMetrics([
      predictMugThenBowl('mug', 1),
    ]);

    expect(falseAcceptRate).toBeNull();
  });
});
