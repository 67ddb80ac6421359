import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRtModel } from '../../dev/recognizer/loadLiteRtModel';
import type { ModelRunner } from '../../src/services/recognizer/ModelRunner';

// Unlike the relaxed-SIMD builds, this one computes the same floats on every processor.
const RUNTIME_PATH = path.resolve(
  'node_modules/@litertjs/core/wasm/litert_wasm_compat_internal.js',
);

/** The loader is a classic script inside an ES module package, so `require` rejects it. */
function importScripts(scriptPath: string): void {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')};return ModuleFactory`,
    ['require', '__dirname', '__filename'],
  );
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(
      createRequire(scriptPath),
      path.dirname(scriptPath),
      scriptPath,
    ),
  });
}

/** LiteRT.js supports only browsers, so this supplies the two Web Worker globals that it needs. */
export async function loadModelInNode(
  modelBytes: Uint8Array,
): Promise<ModelRunner> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  // It also has no option to skip its WebGPU probe, which warns with a stack trace in Node.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    return await loadLiteRtModel(modelBytes, RUNTIME_PATH);
  } finally {
    console.warn = warn;
  }
}
