import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraStatus, CameraViewProps } from './Camera';
import { captureViewfinder } from './captureViewfinder';

/**
 * VisionCamera 5.2 calls a phone that is turned clockwise 'right' on iOS but 'left' on Android,
 * so the UI rotation that it derives has opposite signs.
 */
function toClockwiseDegrees(uiRotation: number): number {
  return Platform.OS === 'android' ? uiRotation : -uiRotation;
}

export function NativeCameraView({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [status, setStatus] = useState<CameraStatus>({ type: 'starting' });
  const [uiRotation, setUiRotation] = useState(0);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  // useCameraDevice cannot tell a device that is still loading from a missing one.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backDevice =>
        backDevice ? setDevice(backDevice) : setStatus({ type: 'noDevice' }),
      () => setStatus({ type: 'failed' }),
    );
  }, []);

  useEffect(() => {
    onStatusChange(status);
  }, [onStatusChange, status]);

  // Android rejects a torch request that a later one or a stop overtakes. The torchMode prop would
  // send that to onError, although the camera still works.
  useEffect(() => {
    if (isActive && status.type === 'ready' && status.hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => undefined);
    }
  }, [isActive, isTorchOn, status]);

  useImperativeHandle(ref, () => ({
    capturePhoto: viewfinder =>
      captureViewfinder(
        photoOutput,
        viewfinder,
        toClockwiseDegrees(uiRotation),
      ),
  }));

  function handleStopped() {
    setStatus(current =>
      current.type === 'ready' ? { type: 'starting' } : current,
    );
  }

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      // Photos follow gravity, not the portrait-only interface. A flat phone keeps its last orientation.
      orientationSource="device"
      onUIRotationChanged={setUiRotation}
      onStarted={() => setStatus({ type: 'ready', hasTorch: device.hasTorch })}
      onStopped={handleStopped}
      onError={() => setStatus({ type: 'failed' })}
    />
  );
}
