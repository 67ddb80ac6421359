import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
} from '@litertjs/core';
import type { ModelRunner } from '../../src/services/recognizer/ModelRunner';

/** The runtime writes its start-up notices to stderr too. */
function logRuntimeMessage(message: string): void {
  if (!/^(INFO|WARNING):/.test(message)) {
    console.error(message);
  }
}

function loadRuntime(runtimePath: string): Promise<unknown> {
  // Emscripten takes its settings from the global Module object.
  Object.assign(globalThis, {
    Module: {
      printErr: logRuntimeMessage,
      // In a worker, the default is the directory of the worker's own script.
      locateFile: (fileName: string) => runtimePath.replace(/[^/]*$/, fileName),
    },
  });
  return loadLiteRt(runtimePath);
}

/** Loads a `.tflite` file, given as a URL or as bytes, into LiteRT's WebAssembly runtime. */
export async function loadLiteRtModel(
  source: string | Uint8Array,
  runtimePath: string,
): Promise<ModelRunner> {
  await (getGlobalLiteRtPromise() ?? loadRuntime(runtimePath));
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const inputShape = model.getInputDetails()[0]?.shape;

  return async input => {
    const inputTensor = new Tensor(input, inputShape);
    const [outputTensor] = await model
      .run(inputTensor)
      .finally(() => inputTensor.delete());
    if (!outputTensor) {
      throw new Error('model returned no output tensor');
    }
    const output = Float32Array.from(outputTensor.toTypedArray());
    outputTensor.delete();
    return output;
  };
}
