import labels from './recognitionLabels.json';

/** The products that the model recognises, in its output order. `npm run build:model` writes them. */
export const RECOGNITION_LABELS: readonly string[] = labels;
