import type { Backbone } from '../backbone/convertBackbone';
import { CLASS_MEMBERSHIP_ROWS } from '../modelLabels';
import type { GraphTensor } from '../tflite/GraphTensor';
import {
  applyBinary,
  applyFullyConnected,
  applySoftmax,
  applyUnary,
  createVector,
} from '../tflite/operators';
import {
  PRIOR_FLOOR,
  PRIOR_WEIGHT,
  TEMPERATURE,
  UNTRAINED_BONUS,
} from './headSettings';
import type { HeadRow } from './trainHead';

/** The prior: each label's summed ImageNet probabilities. */
export function createPriorOutput({
  embedding,
  classifier,
}: Backbone): GraphTensor {
  const classProbabilities = applySoftmax(
    applyFullyConnected(embedding, classifier.weightRows, classifier.biases),
  );
  const zeros = CLASS_MEMBERSHIP_ROWS.map(() => 0);
  return applyFullyConnected(classProbabilities, CLASS_MEMBERSHIP_ROWS, zeros);
}

/** The shipped output: a mixture of the prior and the head's correction of it. */
export function createProductOutput(
  backbone: Backbone,
  head: HeadRow[],
): GraphTensor {
  const prior = createPriorOutput(backbone);
  const { offset, slope } = UNTRAINED_BONUS;

  const priorLogits = applyUnary(
    'LOG',
    applyBinary('ADD', prior, createVector([PRIOR_FLOOR])),
  );
  const headLogits = applyFullyConnected(
    backbone.embedding,
    head.map(row => row.weights),
    head.map(row => row.bias + (row.hasTrainingPhotos ? 0 : offset)),
  );
  const bonusLogits = applyBinary(
    'MUL',
    prior,
    createVector(head.map(row => (row.hasTrainingPhotos ? 0 : slope))),
  );
  const logits = applyBinary(
    'ADD',
    applyBinary('ADD', priorLogits, headLogits),
    bonusLogits,
  );

  const posterior = applySoftmax(logits, TEMPERATURE);
  return applyBinary(
    'ADD',
    applyBinary('MUL', posterior, createVector([1 - PRIOR_WEIGHT])),
    applyBinary('MUL', prior, createVector([PRIOR_WEIGHT])),
  );
}
