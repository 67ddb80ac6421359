import { execFileSync } from 'node:child_process';
import path from 'node:path';

const COMPILER_DIRECTORY = 'node_modules/hermes-compiler/hermesc';

const COMPILER_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

/** Returns the bytecode's path, or undefined on a host for which hermesc has no build. */
export function compileBytecode(bundlePath: string): string | undefined {
  const compilerPath = COMPILER_PATHS[`${process.platform}-${process.arch}`];
  if (!compilerPath) {
    return undefined;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(path.join(COMPILER_DIRECTORY, compilerPath), [
    '-O',
    '-w',
    // Moves debug information out of the bytecode, as Gradle does by default and ios/.xcode.env asks.
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}
