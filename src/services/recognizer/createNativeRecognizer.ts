import { loadTensorflowModel } from 'react-native-fast-tflite';
import modelAsset from '../../../assets/models/classifier.tflite';
import { createRecognizer } from './createRecognizer';
import type { ModelRunner } from './ModelRunner';
import type { Recognizer } from './Recognizer';

async function loadTfliteRunner(): Promise<ModelRunner> {
  const model = await loadTensorflowModel(modelAsset, []);
  const inputByteLength = model.inputs[0]?.shape.reduce(
    (byteLength, size) => byteLength * size,
    Float32Array.BYTES_PER_ELEMENT,
  );

  return async input => {
    // On a size mismatch the library skips the copy and silently runs on the previous input.
    if (input.buffer.byteLength !== inputByteLength) {
      throw new RangeError(
        `input must have ${inputByteLength} bytes, got ${input.buffer.byteLength}`,
      );
    }
    const [outputBuffer] = await model.run([input.buffer]);
    if (!outputBuffer) {
      throw new Error('model returned no output buffer');
    }
    // The next run overwrites outputBuffer.
    return new Float32Array(outputBuffer).slice();
  };
}

export function createNativeRecognizer(): Recognizer {
  return createRecognizer(loadTfliteRunner);
}
