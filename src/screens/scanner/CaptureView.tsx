import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import type {
  CameraStatus,
  CameraViewHandle,
  CapturedPhoto,
} from '../../services/camera/Camera';
import { IconButton } from '../../ui/IconButton';
import { useBottomInset } from '../../ui/useBottomInset';
import { calculateViewfinder } from './calculateViewfinder';
import { CAMERA_BACKGROUND } from './cameraColors';
import { CAMERA_HEADER_HEIGHT, CameraHeader } from './CameraHeader';
import {
  CAPTURE_CONTROLS_HEIGHT,
  CaptureControls,
  type CaptureStatus,
} from './CaptureControls';
import { useIsForeground } from './useIsForeground';
import { ViewfinderOverlay } from './ViewfinderOverlay';

interface CaptureViewProps {
  isModelReady: boolean;
  cameraStatus: CameraStatus;
  onCameraStatusChange: (status: CameraStatus) => void;
  onCapture: (capturePhoto: () => Promise<CapturedPhoto>) => void;
}

/** The full-screen preview, from the camera's start until the photo is taken. */
export function CaptureView({
  isModelReady,
  cameraStatus,
  onCameraStatusChange,
  onCapture,
}: CaptureViewProps) {
  const { t } = useTranslation();
  const { CameraView } = useServices().camera;
  const cameraRef = useRef<CameraViewHandle>(null);
  const [isTorchSelected, setIsTorchSelected] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  const viewfinder = calculateViewfinder(frame, {
    top: insets.top + CAMERA_HEADER_HEIGHT,
    bottom: bottomInset + CAPTURE_CONTROLS_HEIGHT,
  });
  const isActive = isFocused && isForeground;
  const isTorchOn = isActive && isTorchSelected;
  const hasTorch = cameraStatus.type === 'ready' && cameraStatus.hasTorch;

  function getCaptureStatus(): CaptureStatus {
    if (cameraStatus.type !== 'ready') {
      return 'startingCamera';
    }
    return isModelReady ? 'ready' : 'loadingModel';
  }

  function handleCapture(): void {
    const cameraView = cameraRef.current;
    if (cameraView) {
      onCapture(() => cameraView.capturePhoto(viewfinder));
    }
  }

  const torchButton = (
    <IconButton
      variant="hero"
      icon={Flashlight}
      label={t('scanner.torch')}
      isSelected={isTorchOn}
      onPress={() => setIsTorchSelected(!isTorchSelected)}
    />
  );

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <View style={StyleSheet.absoluteFill}>
        <CameraView
          ref={cameraRef}
          isActive={isActive}
          isTorchOn={isTorchOn}
          onStatusChange={onCameraStatusChange}
        />
      </View>
      <ViewfinderOverlay viewfinder={viewfinder} />
      <CameraHeader action={hasTorch && torchButton} />
      <CaptureControls status={getCaptureStatus()} onCapture={handleCapture} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: CAMERA_BACKGROUND,
  },
});
