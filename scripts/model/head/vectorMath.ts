export function calculateDotProduct(
  left: Float32Array,
  right: Float32Array,
): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return sum;
}

/** Adds `scale * source` to `target` in place. */
export function addScaledVector(
  target: Float32Array,
  source: Float32Array,
  scale: number,
): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
  }
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map(logit => Math.exp(logit - maxLogit));
  const sum = sumValues(exponentials);
  return exponentials.map(exponential => exponential / sum);
}
