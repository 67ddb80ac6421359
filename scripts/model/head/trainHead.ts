import type { ImageNetClassifier } from '../backbone/convertBackbone';
import type { EmbeddedPhoto } from '../backbone/embedPhotos';
import { getElement } from '../getElement';
import { CLASS_MEMBERSHIP_ROWS, OUTPUT_LABELS } from '../modelLabels';
import { fitSoftmaxWeights } from './fitSoftmaxWeights';
import { PRIOR_FLOOR } from './headSettings';
import {
  addScaledVector,
  calculateDotProduct,
  calculateSoftmax,
  sumValues,
} from './vectorMath';

/** One output label's linear correction to the prior. */
export interface HeadRow {
  weights: Float32Array;
  bias: number;
  hasTrainingPhotos: boolean;
}

/** Computes from a cached embedding what `createPriorOutput` computes inside the model. */
function calculatePrior(
  { weightRows, biases }: ImageNetClassifier,
  embedding: Float32Array,
): number[] {
  const classLogits = weightRows.map(
    (row, index) =>
      calculateDotProduct(row, embedding) + getElement(biases, index),
  );
  const classProbabilities = Float32Array.from(calculateSoftmax(classLogits));
  return CLASS_MEMBERSHIP_ROWS.map(row =>
    calculateDotProduct(row, classProbabilities),
  );
}

function calculateMeanEmbedding(photos: EmbeddedPhoto[]): Float32Array {
  const mean = new Float32Array(getElement(photos, 0).embedding.length);
  for (const { embedding } of photos) {
    addScaledVector(mean, embedding, 1 / photos.length);
  }
  return mean;
}

export function trainHead(
  classifier: ImageNetClassifier,
  photos: EmbeddedPhoto[],
): HeadRow[] {
  const meanEmbedding = calculateMeanEmbedding(photos);
  const photoCounts = OUTPUT_LABELS.map(
    label => photos.filter(photo => photo.label === label).length,
  );
  // A label's total weight grows with the square root of its photo count. The mean weight is 1.
  const weightScale = photos.length / sumValues(photoCounts.map(Math.sqrt));

  const examples = photos.map(({ embedding, label }) => {
    const labelIndex = OUTPUT_LABELS.indexOf(label);
    const features = embedding.slice();
    addScaledVector(features, meanEmbedding, -1);
    return {
      features,
      priorLogits: calculatePrior(classifier, embedding).map(probability =>
        Math.log(probability + PRIOR_FLOOR),
      ),
      labelIndex,
      lossWeight: weightScale / Math.sqrt(getElement(photoCounts, labelIndex)),
    };
  });

  return fitSoftmaxWeights(examples).map((weights, labelIndex) => ({
    weights,
    bias: -calculateDotProduct(weights, meanEmbedding),
    hasTrainingPhotos: getElement(photoCounts, labelIndex) > 0,
  }));
}
