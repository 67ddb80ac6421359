import {
  type LabelScore,
  MIN_RECOGNITION_CONFIDENCE,
} from '../../../src/domain/recognition/LabelScore';
import { BACKGROUND_LABEL } from '../modelLabels';

export interface Prediction {
  expectedLabel: string;
  candidates: LabelScore[];
}

function isAccepted({ candidates }: Prediction): boolean {
  return (candidates[0]?.confidence ?? 0) >= MIN_RECOGNITION_CONFIDENCE;
}

function isTopCandidate({ expectedLabel, candidates }: Prediction): boolean {
  return candidates[0]?.label === expectedLabel;
}

function isCandidate({ expectedLabel, candidates }: Prediction): boolean {
  return candidates.some(({ label }) => label === expectedLabel);
}

function calculateFraction(
  predictions: Prediction[],
  predicate: (prediction: Prediction) => boolean,
): number | null {
  if (predictions.length === 0) {
    return null;
  }
  const fraction = predictions.filter(predicate).length / predictions.length;
  return Number(fraction.toFixed(4));
}

/** A metric is null when no photo counts towards it. */
export function calculateMetrics(predictions: Prediction[]) {
  const products = predictions.filter(
    ({ expectedLabel }) => expectedLabel !== BACKGROUND_LABEL,
  );
  const negatives = predictions.filter(
    ({ expectedLabel }) => expectedLabel === BACKGROUND_LABEL,
  );
  return {
    productCount: products.length,
    negativeCount: negatives.length,
    top1Accuracy: calculateFraction(products, isTopCandidate),
    top3Accuracy: calculateFraction(products, isCandidate),
    precision: calculateFraction(products.filter(isAccepted), isTopCandidate),
    recall: calculateFraction(
      products,
      prediction => isAccepted(prediction) && isTopCandidate(prediction),
    ),
    falseAcceptRate: calculateFraction(negatives, isAccepted),
  };
}
