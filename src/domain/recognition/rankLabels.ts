import type { LabelScore } from './LabelScore';

const CANDIDATE_COUNT = 3;

/**
 * Returns the three most likely products, highest confidence first. `probabilities` has one value
 * for each of `productLabels`, then one for "not a product", which is never a candidate.
 */
export function rankLabels(
  probabilities: ArrayLike<number>,
  productLabels: readonly string[],
): LabelScore[] {
  if (probabilities.length !== productLabels.length + 1) {
    throw new RangeError(
      `probabilities must have ${productLabels.length + 1} values, got ${probabilities.length}`,
    );
  }
  return productLabels
    .map((label, index) => ({ label, confidence: probabilities[index] ?? 0 }))
    .sort((left, right) => right.confidence - left.confidence)
    .slice(0, CANDIDATE_COUNT);
}
