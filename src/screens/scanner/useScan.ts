import { useRef, useState } from 'react';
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

  function leaveViewfinder(nextScan: Scan): void {
    setScan(nextScan);
    // Confirm or Convert takes the position of the capture button.
    blockSecondTap();
  }

  async function startScan(
    capturePhoto: () => Promise<CapturedPhoto>,
  ): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;

    const photo = await capturePhoto().catch(() => undefined);
    if (!photo) {
      leaveViewfinder({ status: 'captureFailed' });
      return;
    }

    const recognitionPromise = recognizeProduct(recognizer, photo.image);
    const photoUri = await photo.previewUriPromise.catch(() => undefined);
    leaveViewfinder({ status: 'captured', photoUri });

    const recognition = await recognitionPromise;
    setScan({ status: 'captured', photoUri, recognition });
  }

  return { scan, startScan };
}
