// docs/recognition.md says on which photos each value was chosen.

/** Added to the prior before its logarithm, so that a label without ImageNet classes can win. */
export const PRIOR_FLOOR = 0.003;
export const L2_PENALTY = 0.003;
export const EPOCH_COUNT = 6;
export const BATCH_SIZE = 64;
export const INITIAL_LEARNING_RATE = 1;

/** Training only ever lowers a label that has no photos. Its logit gets `offset + slope * prior` back. */
export const UNTRAINED_BONUS = { offset: 1, slope: 1 };
export const TEMPERATURE = 0.9;
/** The prior's share of the output. It lowers confidence where the head and ImageNet disagree. */
export const PRIOR_WEIGHT = 0.3;
