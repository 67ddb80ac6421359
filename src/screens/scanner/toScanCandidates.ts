import {
  findCatalogItemByLabel,
  type ProductCatalogItem,
} from '../../data/catalogItems';
import {
  MIN_RECOGNITION_CONFIDENCE,
  type LabelScore,
} from '../../domain/recognition/LabelScore';

export interface ScanCandidate {
  item: ProductCatalogItem;
  confidence: number;
}

/**
 * Maps `labelScores`, highest confidence first, to catalog items. Returns none unless the top label
 * is in the catalog and reaches `MIN_RECOGNITION_CONFIDENCE`.
 */
export function toScanCandidates(labelScores: LabelScore[]): ScanCandidate[] {
  const [topScore] = labelScores;
  const isRecognized =
    topScore !== undefined &&
    topScore.confidence >= MIN_RECOGNITION_CONFIDENCE &&
    findCatalogItemByLabel(topScore.label) !== undefined;
  if (!isRecognized) {
    return [];
  }
  return labelScores.flatMap(({ label, confidence }) => {
    const item = findCatalogItemByLabel(label);
    return item ? [{ item, confidence }] : [];
  });
}
