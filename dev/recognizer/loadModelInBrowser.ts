import { transfer, wrap } from 'comlink';
import modelUrl from '../../assets/models/classifier.tflite?url';
import type { ModelRunner } from '../../src/services/recognizer/ModelRunner';

function startWorker(): Promise<Worker> {
  const worker = new Worker(new URL('./modelWorker.ts', import.meta.url));
  return new Promise((resolve, reject) => {
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', reject);
  });
}

/** Like fast-tflite on a phone, this runs the model outside the thread that renders the app. */
export async function loadModelInBrowser(): Promise<ModelRunner> {
  const loadModel = wrap<(url: string) => ModelRunner>(await startWorker());
  const runModel = await loadModel(modelUrl);
  return input => runModel(transfer(input, [input.buffer]));
}
