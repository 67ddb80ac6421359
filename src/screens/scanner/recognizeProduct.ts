import type { RgbImage } from '../../domain/recognition/RgbImage';
import type { Recognizer } from '../../services/recognizer/Recognizer';
import { toScanCandidates, type ScanCandidate } from './toScanCandidates';

export interface Recognition {
  outcome: 'recognized' | 'unrecognized' | 'recognitionFailed';
  /** Empty unless `outcome` is 'recognized'. */
  candidates: ScanCandidate[];
}

/** Never rejects: a failure of `recognizer` is one of the outcomes. */
export async function recognizeProduct(
  recognizer: Recognizer,
  image: RgbImage,
): Promise<Recognition> {
  try {
    const candidates = toScanCandidates(await recognizer.recognize(image));
    const outcome = candidates.length > 0 ? 'recognized' : 'unrecognized';
    return { outcome, candidates };
  } catch {
    return { outcome: 'recognitionFailed', candidates: [] };
  }
}
