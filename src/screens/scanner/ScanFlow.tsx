import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import type {
  CameraPermission,
  CameraStatus,
} from '../../services/camera/Camera';
import { DeferredContent } from '../../ui/DeferredContent';
import { CaptureView } from './CaptureView';
import { ManualEntryView } from './ManualEntryView';
import { PermissionDeniedView } from './PermissionDeniedView';
import { PermissionRequestView } from './PermissionRequestView';
import { ScanContext } from './ScanContext';
import { ScanLimitView } from './ScanLimitView';
import { ScanReview } from './ScanReview';
import { useModelStatus } from './useModelStatus';
import type { PriceDraft } from './usePriceDraft';
import { useRemainingScanCount } from './useRemainingScanCount';
import { useScan } from './useScan';

interface ScanFlowProps {
  permission: CameraPermission;
  draft: PriceDraft;
  /** Must be memoised. */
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
  const { scan, startScan } = useScan();
  const isCaptured = scan.status === 'captured';
  // A change of `scan` then renders only the readers of ScanContext.
  const review = useMemo(
    () => <ScanReview draft={draft} onRetake={onRestart} />,
    [draft, onRestart],
  );
  useAndroidBackButton(isCaptured ? onRestart : undefined);

  function findFailure() {
    if (scan.status === 'captureFailed') {
      return 'captureFailed';
    }
    if (cameraStatus.type === 'failed') {
      return 'cameraFailed';
    }
    return modelStatus === 'failed' ? 'modelFailed' : undefined;
  }

  /** Returns the view that explains why no photo can be taken, or `null` if one can. */
  function renderFallback() {
    // Before any camera prompt.
    if (remainingScanCount === 0) {
      return <ScanLimitView draft={draft} />;
    }
    if (permission.status === 'undetermined') {
      return (
        <PermissionRequestView
          requestPermission={permission.requestPermission}
        />
      );
    }
    if (permission.status === 'denied') {
      return <PermissionDeniedView draft={draft} />;
    }
    if (cameraStatus.type === 'noDevice') {
      return <ManualEntryView reason="noCamera" draft={draft} />;
    }
    const failure = findFailure();
    const retryAction = { label: t('common.retry'), onPress: onRestart };
    return failure ? (
      <ManualEntryView reason={failure} action={retryAction} draft={draft} />
    ) : null;
  }

  // A review stays even when its scan was the last free one.
  const fallback = isCaptured ? null : renderFallback();

  return (
    fallback ?? (
      <ScanContext value={scan}>
        {/* The review mounts hidden while the camera starts, so that a capture only reveals it. */}
        <View style={isCaptured ? styles.review : styles.hiddenReview}>
          <DeferredContent>{review}</DeferredContent>
        </View>
        {!isCaptured && (
          <CaptureView
            isModelReady={modelStatus === 'ready'}
            cameraStatus={cameraStatus}
            onCameraStatusChange={setCameraStatus}
            onCapture={startScan}
          />
        )}
      </ScanContext>
    )
  );
}

const styles = StyleSheet.create({
  review: { flex: 1 },
  hiddenReview: { display: 'none' },
});
