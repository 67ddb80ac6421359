import type { Builder, Offset } from 'flatbuffers';

const WORD_SIZE = 4;
/** TFLite reads weights in place, with SIMD loads. */
const DATA_ALIGNMENT = 16;

/** A table field. `id` is its position in the schema's table. */
export interface TableField {
  id: number;
  type: 'Int8' | 'Int32' | 'Float32' | 'Offset';
  value: number;
}

/** Omits fields whose value is 0, so that they take the schema's default. */
export function writeTable(builder: Builder, fields: TableField[]): Offset {
  builder.startObject(Math.max(0, ...fields.map(field => field.id + 1)));
  for (const { id, type, value } of fields) {
    builder[`addField${type}`](id, value, 0);
  }
  return builder.endObject();
}

export function writeVector(
  builder: Builder,
  elementType: 'Int32' | 'Offset',
  values: number[],
): Offset {
  builder.startVector(WORD_SIZE, values.length, WORD_SIZE);
  for (const value of values.toReversed()) {
    builder[`add${elementType}`](value);
  }
  return builder.endVector();
}

export function writeBytes(builder: Builder, data: ArrayBufferView): Offset {
  const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  builder.startVector(1, bytes.length, DATA_ALIGNMENT);
  for (const byte of bytes.toReversed()) {
    builder.writeInt8(byte);
  }
  return builder.endVector();
}
