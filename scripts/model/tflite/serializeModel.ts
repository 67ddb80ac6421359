import { Builder, type Offset } from 'flatbuffers';
import { writeBytes, writeTable, writeVector } from './flatBufferWriters';
import type { GraphTensor } from './GraphTensor';

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const TENSOR_TYPES = { float32: 0, float16: 1, int32: 2 };

/** Lists `output` and every tensor that it depends on, in execution order. */
function sortTensors(output: GraphTensor): GraphTensor[] {
  const tensors = new Set<GraphTensor>();
  function visitTensor(tensor: GraphTensor): void {
    if (!tensors.has(tensor)) {
      tensor.operator?.inputs.forEach(visitTensor);
      tensors.add(tensor);
    }
  }
  visitTensor(output);
  return [...tensors];
}

function getTensorType({ data }: GraphTensor): number {
  if (data instanceof Uint16Array) {
    return TENSOR_TYPES.float16;
  }
  return data instanceof Int32Array ? TENSOR_TYPES.int32 : TENSOR_TYPES.float32;
}

/** The schema reserves buffer 0, so tensor `n` has buffer `n + 1`. */
function writeBuffers(builder: Builder, tensors: GraphTensor[]): Offset {
  const buffers = [undefined, ...tensors.map(tensor => tensor.data)].map(data =>
    writeTable(
      builder,
      data ? [{ id: 0, type: 'Offset', value: writeBytes(builder, data) }] : [],
    ),
  );
  return writeVector(builder, 'Offset', buffers);
}

function writeTensors(builder: Builder, tensors: GraphTensor[]): Offset {
  const tables = tensors.map((tensor, index) => {
    const shape = writeVector(builder, 'Int32', tensor.shape);
    const bufferIndex = index + 1;
    const name = builder.createString(`tensor_${index}`);
    return writeTable(builder, [
      { id: 0, type: 'Offset', value: shape },
      { id: 1, type: 'Int8', value: getTensorType(tensor) },
      { id: 2, type: 'Int32', value: bufferIndex },
      { id: 3, type: 'Offset', value: name },
    ]);
  });
  return writeVector(builder, 'Offset', tables);
}

function writeOperatorCodes(
  builder: Builder,
  versionsByCode: Map<number, number>,
): Offset {
  const tables = [...versionsByCode].map(([builtinCode, version]) =>
    writeTable(builder, [
      { id: 0, type: 'Int8', value: builtinCode },
      { id: 2, type: 'Int32', value: version },
      { id: 3, type: 'Int32', value: builtinCode },
    ]),
  );
  return writeVector(builder, 'Offset', tables);
}

function writeSubgraph(
  builder: Builder,
  tensors: GraphTensor[],
  builtinCodes: number[],
): Offset {
  function writeIndices(selectedTensors: GraphTensor[]): Offset {
    const indices = selectedTensors.map(tensor => tensors.indexOf(tensor));
    return writeVector(builder, 'Int32', indices);
  }

  const operators = tensors.flatMap(output => {
    if (!output.operator) {
      return [];
    }
    const { builtinCode, inputs, options } = output.operator;
    const optionsTable = options ? writeTable(builder, options.fields) : 0;
    return writeTable(builder, [
      { id: 0, type: 'Int32', value: builtinCodes.indexOf(builtinCode) },
      { id: 1, type: 'Offset', value: writeIndices(inputs) },
      { id: 2, type: 'Offset', value: writeIndices([output]) },
      { id: 3, type: 'Int8', value: options?.unionType ?? 0 },
      { id: 4, type: 'Offset', value: optionsTable },
    ]);
  });
  const modelInputs = tensors.filter(
    ({ data, operator }) => !data && !operator,
  );
  const modelOutputs = tensors.slice(-1);
  return writeTable(builder, [
    { id: 0, type: 'Offset', value: writeTensors(builder, tensors) },
    { id: 1, type: 'Offset', value: writeIndices(modelInputs) },
    { id: 2, type: 'Offset', value: writeIndices(modelOutputs) },
    { id: 3, type: 'Offset', value: writeVector(builder, 'Offset', operators) },
  ]);
}

/** Returns the `.tflite` file that computes `output`. Field ids follow TFLite's schema.fbs. */
export function serializeModel(output: GraphTensor): Uint8Array {
  const tensors = sortTensors(output);
  const versionsByCode = new Map(
    tensors
      .flatMap(tensor => tensor.operator ?? [])
      .map(({ builtinCode, version }) => [builtinCode, version]),
  );

  const builder = new Builder();
  const buffers = writeBuffers(builder, tensors);
  const subgraph = writeSubgraph(builder, tensors, [...versionsByCode.keys()]);
  const subgraphs = writeVector(builder, 'Offset', [subgraph]);
  const operatorCodes = writeOperatorCodes(builder, versionsByCode);
  const model = writeTable(builder, [
    { id: 0, type: 'Int32', value: SCHEMA_VERSION },
    { id: 1, type: 'Offset', value: operatorCodes },
    { id: 2, type: 'Offset', value: subgraphs },
    { id: 4, type: 'Offset', value: buffers },
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
