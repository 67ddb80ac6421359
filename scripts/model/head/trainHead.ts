import type { ImageNetClassifier } from '../backbone/convertBackbone';
import type { EmbeddedPhoto } from '../backbone/embedPhotos';
import { getElement } from '../getElement';
import { CLASS_MEMBERSHIP_ROWS, OUTPUT_LABELS } from '../modelLabels';
import { fitSoftmaxWeights } from './fitSoftmaxWeights';
import { FEATURE_NORM, LOGIT_MARGIN, PRIOR_FLOOR } from './headSettings';
import {
  addScaledVector,
  calculateDotProduct,
  calculateSoftmax,
  sumValues,
} from './vectorMath';

/** A linear correction to the prior, with one weight row and one photo count for each output label. */
export interface Head {
  meanEmbedding: Float32Array;
  /** Applied to the unit vector of `embedding - meanEmbedding`. */
  weightRows: Float32Array[];
  photoCounts: number[];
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

function calculateFeatures(
  embedding: Float32Array,
  meanEmbedding: Float32Array,
): Float32Array {
  const difference = embedding.slice();
  addScaledVector(difference, meanEmbedding, -1);
  const norm = Math.hypot(...difference);
  return difference.map(value => (value * FEATURE_NORM) / norm);
}

export function trainHead(
  classifier: ImageNetClassifier,
  photos: EmbeddedPhoto[],
): Head {
  const meanEmbedding = calculateMeanEmbedding(photos);
  const photoCounts = OUTPUT_LABELS.map(
    label => photos.filter(photo => photo.label === label).length,
  );
  // A label's total weight grows with the square root of its photo count. The mean weight is 1.
  const weightScale = photos.length / sumValues(photoCounts.map(Math.sqrt));

  const examples = photos.map(({ embedding, label }) => {
    const labelIndex = OUTPUT_LABELS.indexOf(label);
    return {
      features: calculateFeatures(embedding, meanEmbedding),
      priorLogits: calculatePrior(classifier, embedding).map(
        (probability, index) =>
          Math.log(probability + PRIOR_FLOOR) -
          (index === labelIndex ? LOGIT_MARGIN : 0),
      ),
      labelIndex,
      lossWeight: weightScale / Math.sqrt(getElement(photoCounts, labelIndex)),
    };
  });

  const weightRows = fitSoftmaxWeights(examples).map(row =>
    row.map(weight => weight * FEATURE_NORM),
  );
  return { meanEmbedding, weightRows, photoCounts };
}
