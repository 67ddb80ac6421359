import { RECOGNITION_LABELS } from '../../data/productLabels';
import { rankLabels } from '../../domain/recognition/rankLabels';
import { MODEL_INPUT_SIZE } from '../../domain/recognition/RgbImage';
import { toModelInput } from '../../domain/recognition/toModelInput';
import type { ModelRunner } from './ModelRunner';
import type { Recognizer } from './Recognizer';

/** Everything about recognition that does not depend on the runtime that executes the model. */
export function createRecognizer(
  loadRunner: () => Promise<ModelRunner>,
): Recognizer {
  let runnerPromise: Promise<ModelRunner> | undefined;
  let previousRun: Promise<unknown> = Promise.resolve();

  // A model's first run is its slowest, so it happens here and not in the first scan.
  async function loadWarmRunner(): Promise<ModelRunner> {
    const runModel = await loadRunner();
    await runModel(new Float32Array(MODEL_INPUT_SIZE * MODEL_INPUT_SIZE * 3));
    return runModel;
  }

  function getRunner(): Promise<ModelRunner> {
    runnerPromise ??= loadWarmRunner().catch(error => {
      runnerPromise = undefined;
      throw error;
    });
    return runnerPromise;
  }

  return {
    async loadModel() {
      await getRunner();
    },
    async recognize(image) {
      const input = toModelInput(image);
      const runModel = await getRunner();
      // An interpreter has one set of tensors, so each run waits for the one before it.
      const run = previousRun.then(() => runModel(input));
      previousRun = run.catch(() => undefined);
      return rankLabels(await run, RECOGNITION_LABELS);
    },
  };
}
