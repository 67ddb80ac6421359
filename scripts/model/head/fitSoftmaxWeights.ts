import { createHash } from 'node:crypto';
import { getElement } from '../getElement';
import { reportProgress } from '../reportProgress';
import {
  BATCH_SIZE,
  EPOCH_COUNT,
  INITIAL_LEARNING_RATE,
  L2_PENALTY,
} from './headSettings';
import {
  addScaledVector,
  calculateDotProduct,
  calculateSoftmax,
} from './vectorMath';

interface TrainingExample {
  features: Float32Array;
  /** One fixed logit for each label, to which the learned logit is added. */
  priorLogits: number[];
  labelIndex: number;
  lossWeight: number;
}

/** Shuffles by hash, so that every build sees the same batches. */
function createBatches(
  examples: TrainingExample[],
  epoch: number,
): TrainingExample[][] {
  const shuffledExamples = examples
    .map((example, index) => ({
      example,
      sortKey: createHash('sha256').update(`${epoch}:${index}`).digest(),
    }))
    .sort((left, right) => left.sortKey.compare(right.sortKey))
    .map(({ example }) => example);
  const batchCount = Math.ceil(examples.length / BATCH_SIZE);
  return Array.from({ length: batchCount }, (_batch, index) =>
    shuffledExamples.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function calculateLogitGradients(
  weightRows: Float32Array[],
  { features, priorLogits, labelIndex, lossWeight }: TrainingExample,
): number[] {
  const logits = weightRows.map(
    (row, index) =>
      getElement(priorLogits, index) + calculateDotProduct(row, features),
  );
  return calculateSoftmax(logits).map(
    (probability, index) =>
      lossWeight * (probability - (index === labelIndex ? 1 : 0)),
  );
}

function updateWeights(
  weightRows: Float32Array[],
  batch: TrainingExample[],
  learningRate: number,
): void {
  const gradients = batch.map(example => ({
    features: example.features,
    logitGradients: calculateLogitGradients(weightRows, example),
  }));
  weightRows.forEach((row, labelIndex) => {
    addScaledVector(row, row, -learningRate * L2_PENALTY);
    for (const { features, logitGradients } of gradients) {
      const gradient = getElement(logitGradients, labelIndex) / BATCH_SIZE;
      addScaledVector(row, features, -learningRate * gradient);
    }
  });
}

/** Minimises L2-penalised cross-entropy by stochastic gradient descent. Returns one row per label. */
export function fitSoftmaxWeights(examples: TrainingExample[]): Float32Array[] {
  const { features, priorLogits } = getElement(examples, 0);
  const weightRows = priorLogits.map(() => new Float32Array(features.length));
  const batches = Array.from({ length: EPOCH_COUNT }, (_batches, epoch) =>
    createBatches(examples, epoch),
  ).flat();

  batches.forEach((batch, step) => {
    const learningRate = INITIAL_LEARNING_RATE * (1 - step / batches.length);
    updateWeights(weightRows, batch, learningRate);
    reportProgress('Training the head', step + 1, batches.length);
  });
  return weightRows;
}
