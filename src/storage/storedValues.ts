import type { z } from 'zod';

/** Returns `undefined` when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns `undefined` when `text` is not JSON or does not match `schema`. */
export function parseRecord<Value>(
  text: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  return schema.safeParse(parseJson(text)).data;
}

/** Writes a JSON array with one item per line, so that damage to one line loses one item. */
export function serializeList(items: unknown[]): string {
  return `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]`;
}

/** Reads the output of `serializeList`. Of a damaged list, it returns every valid item. */
export function parseList<Item>(
  text: string,
  itemSchema: z.ZodType<Item>,
): { items: Item[]; isDamaged: boolean } {
  const json = parseJson(text);
  const isArray = Array.isArray(json);
  const candidates: unknown[] = isArray
    ? json
    : text.split('\n').map(line => parseJson(line.replace(/,$/, '')));
  const items = candidates
    .map(candidate => itemSchema.safeParse(candidate).data)
    .filter(item => item !== undefined);
  return { items, isDamaged: !isArray || items.length < candidates.length };
}
