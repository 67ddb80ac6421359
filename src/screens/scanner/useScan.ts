import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppActions } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/routes';
import type { CapturedPhoto } from '../../services/camera/Camera';
import type { Recognizer } from '../../services/recognizer/Recognizer';
import { useHaptics } from '../../ui/useHaptics';
import { useToast } from '../../ui/useToast';
import { toScanCandidates, type ScanCandidate } from './toScanCandidates';

export interface ScanResult {
  outcome: 'recognized' | 'unrecognized' | 'recognitionFailed';
  photoUri: string;
  /** Empty unless `outcome` is 'recognized'. */
  candidates: ScanCandidate[];
}

export type ScanState =
  | { type: 'idle' | 'capturing' | 'captureFailed' }
  | { type: 'recognizing'; photoUri: string }
  | { type: 'completed'; result: ScanResult };

async function recognizePhoto(
  recognizer: Recognizer,
  { image, previewUri: photoUri }: CapturedPhoto,
): Promise<ScanResult> {
  try {
    const candidates = toScanCandidates(await recognizer.recognize(image));
    const outcome = candidates.length > 0 ? 'recognized' : 'unrecognized';
    return { outcome, photoUri, candidates };
  } catch {
    return { outcome: 'recognitionFailed', photoUri, candidates: [] };
  }
}

/** Runs a single scan: capture, recognition and, if it produces an estimate, the scan count. */
export function useScan(onRecognized: (topCandidate: ScanCandidate) => void) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { recognizer } = useServices();
  const { recordScan } = useAppActions();
  const { playHapticEffect } = useHaptics();
  const { showToast } = useToast();
  const [scanState, setScanState] = useState<ScanState>({ type: 'idle' });
  const [newRewardIds, setNewRewardIds] = useState<string[]>([]);
  // A second tap can arrive before the render that disables the button.
  const hasStarted = useRef(false);

  async function countScan(): Promise<void> {
    try {
      const scanRecord = await recordScan();
      // A new empty array would re-render the whole review.
      if (scanRecord.newRewardIds.length > 0) {
        setNewRewardIds(scanRecord.newRewardIds);
      }
    } catch {
      showToast({ message: t('scanner.countFailed'), tone: 'warning' });
    }
  }

  async function startScan(
    capturePhoto: () => Promise<CapturedPhoto>,
  ): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;

    setScanState({ type: 'capturing' });
    const photo = await capturePhoto().catch(() => undefined);
    if (!photo) {
      setScanState({ type: 'captureFailed' });
      return;
    }

    setScanState({ type: 'recognizing', photoUri: photo.previewUri });
    const result = await recognizePhoto(recognizer, photo);
    setScanState({ type: 'completed', result });

    const [topCandidate] = result.candidates;
    if (topCandidate && navigation.isFocused()) {
      onRecognized(topCandidate);
      playHapticEffect('success');
      await countScan();
    }
  }

  return { scanState, newRewardIds, startScan };
}
