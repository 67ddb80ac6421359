import labelMap from './labelMap.json';
import { OUTPUT_LABELS } from './modelLabels';

/** Throws unless every photo label is known and every label without ImageNet classes has photos. */
export function validateTrainingLabels(photoLabels: string[]): void {
  const unknownLabel = photoLabels.find(
    label => !OUTPUT_LABELS.includes(label),
  );
  if (unknownLabel) {
    throw new Error(`photo label ${unknownLabel} is not in labelMap.json`);
  }
  for (const [label, classIndices] of Object.entries(labelMap)) {
    if (classIndices.length === 0 && !photoLabels.includes(label)) {
      throw new Error(`label ${label} has neither ImageNet classes nor photos`);
    }
  }
}
