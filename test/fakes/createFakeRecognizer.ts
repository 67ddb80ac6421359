import type { LabelScore } from '../../src/domain/recognition/LabelScore';
import type { Recognizer } from '../../src/services/recognizer/Recognizer';

interface FakeRecognizer extends Recognizer {
  /** With 'deferred', `recognize` waits for `resolveRecognition`. */
  outcome: 'success' | 'deferred' | 'loadError' | 'recognitionError';
  labels: LabelScore[];
  loadCount: number;
  resolveRecognition(): void;
}

export function createFakeRecognizer(): FakeRecognizer {
  const pendingResolvers: (() => void)[] = [];

  function throwIfOutcome(outcome: FakeRecognizer['outcome']): void {
    if (recognizer.outcome === outcome) {
      throw new Error(`Simulated recognizer failure: outcome=${outcome}`);
    }
  }

  const recognizer: FakeRecognizer = {
    outcome: 'success',
    labels: [
      { label: 'headphones', confidence: 0.9 },
      { label: 'earbuds', confidence: 0.05 },
      { label: 'microphone', confidence: 0.02 },
    ],
    loadCount: 0,
    async loadModel() {
      recognizer.loadCount += 1;
      throwIfOutcome('loadError');
    },
    async recognize() {
      if (recognizer.outcome === 'deferred') {
        await new Promise<void>(resolve => pendingResolvers.push(resolve));
      }
      throwIfOutcome('loadError');
      throwIfOutcome('recognitionError');
      return recognizer.labels;
    },
    resolveRecognition() {
      pendingResolvers.splice(0).forEach(resolve => resolve());
    },
  };
  return recognizer;
}
