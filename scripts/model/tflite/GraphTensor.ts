import type { TableField } from './flatBufferWriters';

interface Operator {
  /** A `BuiltinOperator` value of TFLite's schema.fbs. */
  builtinCode: number;
  version: number;
  inputs: GraphTensor[];
  /** `unionType` is a `BuiltinOptions` value of the schema. */
  options?: { unionType: number; fields: TableField[] };
}

/** A node of the model: a constant, an operator's output or, with neither field, the input. */
export interface GraphTensor {
  shape: number[];
  /** A `Uint16Array` holds float16 bits. */
  data?: Float32Array | Int32Array | Uint16Array;
  operator?: Operator;
}
