import { encodeFloat16 } from './encodeFloat16';
import type { TableField } from './flatBufferWriters';
import type { GraphTensor } from './GraphTensor';

/** Values from TFLite's schema.fbs. An `optionsType` of 0 means that the operator has no options. */
const OPERATORS = {
  ADD: { builtinCode: 0, version: 1, optionsType: 11 },
  CONV_2D: { builtinCode: 3, version: 1, optionsType: 1 },
  DEPTHWISE_CONV_2D: { builtinCode: 4, version: 1, optionsType: 2 },
  DEQUANTIZE: { builtinCode: 6, version: 3, optionsType: 0 },
  FULLY_CONNECTED: { builtinCode: 9, version: 1, optionsType: 8 },
  L2_NORMALIZATION: { builtinCode: 11, version: 1, optionsType: 12 },
  LOGISTIC: { builtinCode: 14, version: 1, optionsType: 0 },
  MUL: { builtinCode: 18, version: 1, optionsType: 21 },
  SOFTMAX: { builtinCode: 25, version: 1, optionsType: 9 },
  MEAN: { builtinCode: 40, version: 1, optionsType: 27 },
  SUB: { builtinCode: 41, version: 1, optionsType: 28 },
  LOG: { builtinCode: 73, version: 1, optionsType: 0 },
};

interface Layer {
  kernel: GraphTensor;
  bias: GraphTensor;
}

function applyOperator(
  name: keyof typeof OPERATORS,
  inputs: GraphTensor[],
  shape: number[],
  fields: TableField[] = [],
): GraphTensor {
  const { builtinCode, version, optionsType } = OPERATORS[name];
  const options =
    optionsType === 0 ? undefined : { unionType: optionsType, fields };
  return { shape, operator: { builtinCode, version, inputs, options } };
}

export function countElements(shape: number[]): number {
  return shape.reduce((product, size) => product * size, 1);
}

export function createVector(values: ArrayLike<number>): GraphTensor {
  return { shape: [values.length], data: Float32Array.from(values) };
}

/** Stores `values` as float16, which halves the file. The runtime expands them once, on load. */
export function createWeights(
  shape: number[],
  values: Iterable<number>,
): GraphTensor {
  const data = Uint16Array.from(values, encodeFloat16);
  return applyOperator('DEQUANTIZE', [{ shape, data }], shape);
}

export function applyUnary(
  name: 'L2_NORMALIZATION' | 'LOG' | 'LOGISTIC',
  input: GraphTensor,
): GraphTensor {
  return applyOperator(name, [input], input.shape);
}

/** Broadcasts the smaller operand over the larger one. */
export function applyBinary(
  name: 'ADD' | 'MUL',
  left: GraphTensor,
  right: GraphTensor,
): GraphTensor {
  return countElements(left.shape) >= countElements(right.shape)
    ? applyOperator(name, [left, right], left.shape)
    : applyOperator(name, [right, left], right.shape);
}

export function applySubtraction(
  left: GraphTensor,
  right: GraphTensor,
): GraphTensor {
  return applyOperator('SUB', [left, right], left.shape);
}

export function applySoftmax(input: GraphTensor): GraphTensor {
  const beta: TableField = { id: 0, type: 'Float32', value: 1 };
  return applyOperator('SOFTMAX', [input], input.shape, [beta]);
}

/** Averages a `[1, height, width, channels]` tensor to `[1, 1, 1, channels]`. */
export function applySpatialMean(input: GraphTensor): GraphTensor {
  const axes = { shape: [2], data: Int32Array.of(1, 2) };
  const keepDimensions: TableField = { id: 0, type: 'Int8', value: 1 };
  const shape = [1, 1, 1, ...input.shape.slice(3)];
  return applyOperator('MEAN', [input, axes], shape, [keepDimensions]);
}

export function applyFullyConnected(
  input: GraphTensor,
  weightRows: Float32Array[],
  biases: Iterable<number>,
): GraphTensor {
  const rowCount = weightRows.length;
  const kernel = createWeights(
    [rowCount, countElements(input.shape)],
    weightRows.flatMap(row => [...row]),
  );
  const bias = createWeights([rowCount], biases);
  return applyOperator('FULLY_CONNECTED', [input, kernel, bias], [1, rowCount]);
}

/** Convolves with SAME padding. */
export function applyConvolution(
  name: 'CONV_2D' | 'DEPTHWISE_CONV_2D',
  input: GraphTensor,
  { kernel, bias }: Layer,
  stride: number,
): GraphTensor {
  const outputSizes = input.shape
    .slice(1, 3)
    .map(size => Math.ceil(size / stride));
  const strides: TableField[] = [
    { id: 1, type: 'Int32', value: stride },
    { id: 2, type: 'Int32', value: stride },
  ];
  const depthMultiplier: TableField = { id: 3, type: 'Int32', value: 1 };
  return applyOperator(
    name,
    [input, kernel, bias],
    [1, ...outputSizes, ...bias.shape],
    name === 'CONV_2D' ? strides : [...strides, depthMultiplier],
  );
}
