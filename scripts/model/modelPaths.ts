/** Relative to the repository root, where npm runs scripts. */
export const MODEL_PATH = 'assets/models/classifier.tflite';
export const LABELS_PATH = 'src/data/recognitionLabels.json';
