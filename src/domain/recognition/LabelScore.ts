/** A scan counts as recognised when its top confidence reaches this value. */
export const MIN_RECOGNITION_CONFIDENCE = 0.4;

export interface LabelScore {
  label: string;
  /** Between 0 and 1. */
  confidence: number;
}
