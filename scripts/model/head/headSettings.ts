// docs/recognition.md says on which photos each value was chosen.

/** Added to the prior before its logarithm, so that a label without ImageNet classes can win. */
export const PRIOR_FLOOR = 0.003;
/** The length to which each centred embedding is scaled, which is about its mean length. */
export const FEATURE_NORM = 12;
/** Subtracted from the correct label's logit in training, so that the head also learns from photos that the prior gets right. */
export const LOGIT_MARGIN = 2;
export const L2_PENALTY = 0.003;
export const EPOCH_COUNT = 6;
export const BATCH_SIZE = 64;
export const INITIAL_LEARNING_RATE = 1;

/** Training only ever lowers a label that has no photos. Its logit gets `offset + slope * prior` back. */
export const UNTRAINED_BONUS = { offset: 1, slope: 1 };
/** Coefficients of the logit of the posterior's share of the output; see `createGate`. */
export const GATE = { bias: -0.8, headWeight: 0.3, untrainedWeight: -2 };
