import { fitSoftmaxWeights } from './fitSoftmaxWeights';

jest.mock('../reportProgress');

/** The single feature is 1 for label 0 and -1 for label 1. */
function createExamples(correctPriorLogit: number) {
  return Array.from({ length: 256 }, (_example, index) => {
    const labelIndex = index % 2;
    return {
      features: Float32Array.of(labelIndex === 0 ? 1 : -1),
      priorLogits: [0, 0].with(labelIndex, correctPriorLogit),
      labelIndex,
      lossWeight: 1,
    };
  });
}

describe('fitSoftmaxWeights', () => {
  it('learns to overrule a wrong prior', () => {
    const [[firstWeight], [secondWeight]] = fitSoftmaxWeights(
      createExamples(-3),
    );

    expect(firstWeight - secondWeight).toBeGreaterThan(3);
  });

  it('adds nothing to a prior that is already right', () => {
    const [[firstWeight]] = fitSoftmaxWeights(createExamples(12));

    expect(firstWeight).toBeCloseTo(0);
  });
});
