import { MODEL_INPUT_SIZE } from '../../../src/domain/recognition/RgbImage';
import { getElement } from '../getElement';
import type { GraphTensor } from '../tflite/GraphTensor';
import {
  applyBinary,
  applyConvolution,
  applySpatialMean,
  applyUnary,
  createVector,
  createWeights,
} from '../tflite/operators';
import type { TfjsConstant, TfjsNode } from './readTfjsGraph';

/** The last layer of the network, with one weight row and one bias for each ImageNet class. */
export interface ImageNetClassifier {
  weightRows: Float32Array[];
  biases: Float32Array;
}

export interface Backbone {
  /** The pooled features of the input image. */
  embedding: GraphTensor;
  classifier: ImageNetClassifier;
}

function getConstant(node: TfjsNode, inputIndex: number): TfjsConstant {
  const { constant } = getElement(node.inputs, inputIndex);
  if (!constant) {
    throw new Error(`input ${inputIndex} of ${node.name} is not a constant`);
  }
  return constant;
}

/** TensorFlow stores a kernel with the output channel last, and TFLite with it first. */
function splitByOutputChannel({ shape, data }: TfjsConstant): Float32Array[] {
  const channelCount = getElement(shape, shape.length - 1);
  return Array.from({ length: channelCount }, (_row, channel) =>
    Float32Array.from({ length: data.length / channelCount }, (_value, index) =>
      getElement(data, index * channelCount + channel),
    ),
  );
}

function convertConvolution(node: TfjsNode, input: GraphTensor): GraphTensor {
  const filter = getConstant(node, 1);
  const biases = getConstant(node, 2);
  const bias = createWeights(biases.shape, biases.data);
  const windowShape = filter.shape.slice(0, 3);
  if (node.operation === 'FusedDepthwiseConv2dNative') {
    const kernel = createWeights([1, ...windowShape], filter.data);
    const layer = { kernel, bias };
    return applyConvolution('DEPTHWISE_CONV_2D', input, layer, node.stride);
  }
  const kernel = createWeights(
    [...biases.shape, ...windowShape],
    splitByOutputChannel(filter).flatMap(row => [...row]),
  );
  return applyConvolution('CONV_2D', input, { kernel, bias }, node.stride);
}

/** Rewrites `input - mean` and `input / deviation` as ADD and MUL, which the model already uses. */
function convertNormalization(node: TfjsNode, input: GraphTensor): GraphTensor {
  const broadcastNode = getElement(node.inputs, 1);
  const { data } = getConstant(broadcastNode, 0);
  return node.operation === 'Sub'
    ? applyBinary('ADD', input, createVector(data.map(value => -value)))
    : applyBinary('MUL', input, createVector(data.map(value => 1 / value)));
}

function convertNode(
  node: TfjsNode,
  convertInput: (inputIndex: number) => GraphTensor,
): GraphTensor {
  if (node.constant) {
    return node.constant;
  }
  switch (node.operation) {
    case 'Placeholder':
      return { shape: [1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3] };
    // Each Reshape restores the dimensions that a Mean dropped; applySpatialMean keeps them.
    case 'Reshape':
      return convertInput(0);
    case 'Mean':
      return applySpatialMean(convertInput(0));
    case 'Sigmoid':
      return applyUnary('LOGISTIC', convertInput(0));
    case 'AddV2':
      return applyBinary('ADD', convertInput(0), convertInput(1));
    case 'Mul':
      return applyBinary('MUL', convertInput(0), convertInput(1));
    case 'Sub':
    case 'RealDiv':
      return convertNormalization(node, convertInput(0));
    case '_FusedConv2D':
    case 'FusedDepthwiseConv2dNative':
      return convertConvolution(node, convertInput(0));
    default:
      throw new Error(
        `${node.name} has unsupported operation ${node.operation}`,
      );
  }
}

/** Converts EfficientNet's TensorFlow.js graph to TFLite operators, up to its last layer. */
export function convertBackbone(nodes: TfjsNode[]): Backbone {
  const classifierNode = nodes.find(node => node.operation === '_FusedMatMul');
  if (!classifierNode) {
    throw new Error('nodes must include a _FusedMatMul classifier');
  }

  const tensorsByNode = new Map<TfjsNode, GraphTensor>();
  function getInputTensor(consumer: TfjsNode, inputIndex: number): GraphTensor {
    const node = getElement(consumer.inputs, inputIndex);
    const tensor =
      tensorsByNode.get(node) ??
      convertNode(node, index => getInputTensor(node, index));
    tensorsByNode.set(node, tensor);
    return tensor;
  }

  return {
    embedding: getInputTensor(classifierNode, 0),
    classifier: {
      weightRows: splitByOutputChannel(getConstant(classifierNode, 1)),
      biases: getConstant(classifierNode, 2).data,
    },
  };
}
