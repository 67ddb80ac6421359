import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'prettier';

/** Reads a JSON file of an installed package. Paths resolve from the repository root. */
export function readPackageJson<Content>(packagePath: string): Content {
  return JSON.parse(
    readFileSync(path.join('node_modules', packagePath), 'utf8'),
  );
}

export async function writeDataJson(
  fileName: string,
  content: unknown,
): Promise<void> {
  const outputPath = path.join('src', 'data', fileName);
  writeFileSync(
    outputPath,
    await format(JSON.stringify(content), { parser: 'json' }),
  );
  console.log(`Wrote ${outputPath}`);
}
