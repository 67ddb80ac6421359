import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  CameraPermission,
  CameraStatus,
} from '../../services/camera/Camera';
import { CaptureView } from './CaptureView';
import { ManualEntryView } from './ManualEntryView';
import { PermissionDeniedView } from './PermissionDeniedView';
import { PermissionRequestView } from './PermissionRequestView';
import { ScanLimitView } from './ScanLimitView';
import { ScanReview } from './ScanReview';
import { useModelStatus } from './useModelStatus';
import type { PriceDraft } from './usePriceDraft';
import { useRemainingScanCount } from './useRemainingScanCount';
import { useScan } from './useScan';

interface ScanFlowProps {
  permission: CameraPermission;
  draft: PriceDraft;
  onRestart: () => void;
}

/** Selects the view for the current step of one scan. */
export function ScanFlow({ permission, draft, onRestart }: ScanFlowProps) {
  const { t } = useTranslation();
  const modelStatus = useModelStatus();
  const remainingScanCount = useRemainingScanCount();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>({
    type: 'starting',
  });
  const { scanState, newRewardIds, startScan } = useScan(({ item }) =>
    draft.selectItem(item),
  );
  const retryAction = { label: t('common.retry'), onPress: onRestart };

  if (scanState.type === 'completed') {
    return (
      <ScanReview
        result={scanState.result}
        newRewardIds={newRewardIds}
        draft={draft}
        onRetake={onRestart}
      />
    );
  }
  // After the review, which the last free scan keeps, and before any camera prompt.
  if (scanState.type === 'idle' && remainingScanCount === 0) {
    return <ScanLimitView draft={draft} />;
  }
  if (permission.status === 'undetermined') {
    return (
      <PermissionRequestView requestPermission={permission.requestPermission} />
    );
  }
  if (permission.status === 'denied') {
    return <PermissionDeniedView draft={draft} />;
  }
  if (cameraStatus.type === 'noDevice') {
    return <ManualEntryView reason="noCamera" draft={draft} />;
  }

  function findFailure() {
    if (scanState.type === 'captureFailed') {
      return 'captureFailed';
    }
    if (cameraStatus.type === 'failed') {
      return 'cameraFailed';
    }
    return modelStatus === 'failed' ? 'modelFailed' : undefined;
  }

  const failure = findFailure();
  if (failure) {
    return (
      <ManualEntryView reason={failure} action={retryAction} draft={draft} />
    );
  }
  return (
    <CaptureView
      scanState={scanState}
      isModelReady={modelStatus === 'ready'}
      cameraStatus={cameraStatus}
      onCameraStatusChange={setCameraStatus}
      onCapture={startScan}
    />
  );
}
