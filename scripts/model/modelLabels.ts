import labelMap from './labelMap.json';

export const BACKGROUND_LABEL = 'background';
export const PRODUCT_LABELS = Object.keys(labelMap);
/** In the order of the model's output. */
export const OUTPUT_LABELS = [...PRODUCT_LABELS, BACKGROUND_LABEL];

const LABELS_BY_CLASS_INDEX = new Map(
  Object.entries(labelMap).flatMap(([label, classIndices]) =>
    classIndices.map(classIndex => [classIndex, label]),
  ),
);

/** Returns the label of an ImageNet class. A class that is no product is background. */
export function getClassLabel(classIndex: number): string {
  return LABELS_BY_CLASS_INDEX.get(classIndex) ?? BACKGROUND_LABEL;
}
