import { useCallback } from 'react';
import { DiscardDialog } from '../../components/DiscardDialog';
import type { CameraPermission } from '../../services/camera/Camera';
import { useDoubleTapGuard } from '../../ui/useDoubleTapGuard';
import { ScanFlow } from './ScanFlow';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { usePriceDraft } from './usePriceDraft';

interface ScanAttemptProps {
  permission: CameraPermission;
  onRestart: () => void;
  onSaved: () => void;
}

/** Holds the draft above the views, so a typed price survives a change of view, such as a granted permission. */
export function ScanAttempt({
  permission,
  onRestart,
  onSaved,
}: ScanAttemptProps) {
  const draft = usePriceDraft(onSaved);
  const { confirmDiscard, dialogProps } = useDiscardConfirmation(
    draft.hasTypedPrice,
  );
  const blockSecondTap = useDoubleTapGuard();
  const requestRestart = useCallback(() => {
    blockSecondTap();
    confirmDiscard(onRestart);
  }, [blockSecondTap, confirmDiscard, onRestart]);

  return (
    <>
      <ScanFlow
        permission={permission}
        draft={draft}
        onRestart={requestRestart}
      />
      <DiscardDialog {...dialogProps} />
    </>
  );
}
