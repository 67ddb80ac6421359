/** Runs a loaded model that has one input and one output tensor. The caller owns the result. */
export type ModelRunner = (
  input: Float32Array<ArrayBuffer>,
) => Promise<Float32Array>;
