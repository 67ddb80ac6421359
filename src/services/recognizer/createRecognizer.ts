import { RECOGNITION_LABELS } from '../../data/productLabels';
import { rankLabels } from '../../domain/recognition/rankLabels';
import { toModelInput } from '../../domain/recognition/toModelInput';
import type { ModelRunner } from './ModelRunner';
import type { Recognizer } from './Recognizer';

/** Everything about recognition that does not depend on the runtime that executes the model. */
export function createRecognizer(
  loadRunner: () => Promise<ModelRunner>,
): Recognizer {
  let runnerPromise: Promise<ModelRunner> | undefined;
  let previousRun: Promise<unknown> = Promise.resolve();

  function getRunner(): Promise<ModelRunner> {
    runnerPromise ??= loadRunner().catch(error => {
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
