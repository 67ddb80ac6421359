import { startTransition, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { CapturedPhoto } from '../../services/camera/Camera';
import { useDoubleTapGuard } from '../../ui/useDoubleTapGuard';
import { recognizeProduct } from './recognizeProduct';
import { IDLE_SCAN, type Scan } from './ScanContext';

/** Captures a single photo, then recognises it while it is encoded for display. */
export function useScan() {
  const { recognizer } = useServices();
  const blockSecondTap = useDoubleTapGuard();
  const [scan, setScan] = useState(IDLE_SCAN);
  // A second tap can arrive before the render that disables the button.
  const hasStarted = useRef(false);

  // Sets the status too, because this update can overtake the transition in `startScan`.
  function addResult(result: Omit<Scan, 'status'>): void {
    setScan(currentScan => ({ ...currentScan, ...result, status: 'captured' }));
  }

  async function startScan(
    capturePhoto: () => Promise<CapturedPhoto>,
  ): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;

    const photo = await capturePhoto().catch(() => undefined);
    // As a transition, this render does not delay the start of the model.
    startTransition(() => {
      setScan({ status: photo ? 'captured' : 'captureFailed' });
      // Confirm or Convert takes the position of the capture button.
      blockSecondTap();
    });
    if (!photo) {
      return;
    }
    photo.previewUriPromise.then(
      photoUri => addResult({ photoUri }),
      // The review works without the photo.
      () => undefined,
    );
    addResult({
      recognition: await recognizeProduct(recognizer, photo.image),
    });
  }

  return { scan, startScan };
}
