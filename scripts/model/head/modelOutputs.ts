import type { Backbone } from '../backbone/convertBackbone';
import { CLASS_MEMBERSHIP_ROWS } from '../modelLabels';
import type { GraphTensor } from '../tflite/GraphTensor';
import {
  applyBinary,
  applyFullyConnected,
  applySoftmax,
  applySubtraction,
  applyUnary,
  createVector,
} from '../tflite/operators';
import { GATE, PRIOR_FLOOR, UNTRAINED_BONUS } from './headSettings';
import type { Head } from './trainHead';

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

/** Returns `value` for each label without training photos, and 0 for the others. */
function createUntrainedMask(head: Head, value: number): Float32Array {
  return Float32Array.from(head.photoCounts, count =>
    count === 0 ? value : 0,
  );
}

function createHeadLogits(head: Head, embedding: GraphTensor): GraphTensor {
  const features = applyUnary(
    'L2_NORMALIZATION',
    applySubtraction(embedding, createVector(head.meanEmbedding)),
  );
  const zeros = head.weightRows.map(() => 0);
  return applyFullyConnected(features, head.weightRows, zeros);
}

/** The prior, corrected by the head. */
function createPosterior(
  head: Head,
  prior: GraphTensor,
  headLogits: GraphTensor,
): GraphTensor {
  const priorLogits = applyUnary(
    'LOG',
    applyBinary('ADD', prior, createVector([PRIOR_FLOOR])),
  );
  const slopes = createVector(createUntrainedMask(head, UNTRAINED_BONUS.slope));
  const offsets = createVector(
    createUntrainedMask(head, UNTRAINED_BONUS.offset),
  );
  const bonusLogits = applyBinary(
    'ADD',
    applyBinary('MUL', prior, slopes),
    offsets,
  );
  return applySoftmax(
    applyBinary(
      'ADD',
      applyBinary('ADD', priorLogits, headLogits),
      bonusLogits,
    ),
  );
}

/**
 * The posterior's share of the output, from 0 to 1. It rises with the head's logits for the labels
 * that the posterior favours, and falls when the prior peaks on a label without training photos.
 */
function createGate(
  head: Head,
  prior: GraphTensor,
  headLogits: GraphTensor,
  posterior: GraphTensor,
): GraphTensor {
  const headTerm = applyFullyConnected(
    applyBinary('MUL', posterior, headLogits),
    [Float32Array.from(head.weightRows, () => GATE.headWeight)],
    [GATE.bias],
  );
  const untrainedTerm = applyFullyConnected(
    applyBinary('MUL', prior, prior),
    [createUntrainedMask(head, GATE.untrainedWeight)],
    [0],
  );
  return applyUnary('LOGISTIC', applyBinary('ADD', headTerm, untrainedTerm));
}

/** The shipped output: `prior + gate * (posterior - prior)`. */
export function createProductOutput(
  backbone: Backbone,
  head: Head,
): GraphTensor {
  const prior = createPriorOutput(backbone);
  const headLogits = createHeadLogits(head, backbone.embedding);
  const posterior = createPosterior(head, prior, headLogits);
  const gate = createGate(head, prior, headLogits, posterior);
  const correction = applySubtraction(posterior, prior);
  return applyBinary('ADD', prior, applyBinary('MUL', correction, gate));
}
