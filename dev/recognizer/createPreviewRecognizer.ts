import { createRecognizer } from '../../src/services/recognizer/createRecognizer';
import type { Recognizer } from '../../src/services/recognizer/Recognizer';

export const RECOGNIZER_OUTCOMES = [
  'realModel',
  'loadPending',
  'loadError',
  'recognitionPending',
  'recognitionError',
] as const;

interface PreviewRecognizer extends Recognizer {
  /** A pending outcome never settles. */
  outcome: (typeof RECOGNIZER_OUTCOMES)[number];
}

export function createPreviewRecognizer(): PreviewRecognizer {
  const modelRecognizer = createRecognizer(async () => {
    const { loadModelInBrowser } = await import('./loadModelInBrowser');
    return loadModelInBrowser();
  });

  async function simulateOutcome(stage: 'load' | 'recognition'): Promise<void> {
    if (recognizer.outcome === `${stage}Error`) {
      throw new Error(`Simulated ${stage} failure`);
    }
    if (recognizer.outcome === `${stage}Pending`) {
      await new Promise(() => undefined);
    }
  }

  const recognizer: PreviewRecognizer = {
    outcome: 'realModel',
    async loadModel() {
      await simulateOutcome('load');
      await modelRecognizer.loadModel();
    },
    async recognize(image) {
      await recognizer.loadModel();
      await simulateOutcome('recognition');
      return modelRecognizer.recognize(image);
    },
  };
  return recognizer;
}
