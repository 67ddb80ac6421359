import type { LabelScore } from '../../domain/recognition/LabelScore';
import type { RgbImage } from '../../domain/recognition/RgbImage';

export interface Recognizer {
  /** Loads the model once. A call after a failed load tries again. */
  loadModel(): Promise<void>;
  /** Returns the three most likely product labels, highest confidence first. */
  recognize(image: RgbImage): Promise<LabelScore[]>;
}
