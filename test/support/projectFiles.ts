import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function resolveProjectPath(relativePath: string): string {
  return resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the sorted paths that match `pattern`, relative to `directory`. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(path => pattern.test(path))
    .sort();
}
