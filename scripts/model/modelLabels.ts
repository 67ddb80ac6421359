import labelMap from './labelMap.json';

const IMAGENET_CLASS_COUNT = 1000;

export const BACKGROUND_LABEL = 'background';
export const PRODUCT_LABELS = Object.keys(labelMap);
/** In the order of the model's output. */
export const OUTPUT_LABELS = [...PRODUCT_LABELS, BACKGROUND_LABEL];

const LABELS_BY_CLASS_INDEX = new Map(
  Object.entries(labelMap).flatMap(([label, classIndices]) =>
    classIndices.map(classIndex => [classIndex, label]),
  ),
);

function getClassLabel(classIndex: number): string {
  return LABELS_BY_CLASS_INDEX.get(classIndex) ?? BACKGROUND_LABEL;
}

/** One row per output label, with a 1 at each of its ImageNet classes. Unmapped classes are background. */
export const CLASS_MEMBERSHIP_ROWS = OUTPUT_LABELS.map(label =>
  Float32Array.from({ length: IMAGENET_CLASS_COUNT }, (_value, classIndex) =>
    getClassLabel(classIndex) === label ? 1 : 0,
  ),
);
