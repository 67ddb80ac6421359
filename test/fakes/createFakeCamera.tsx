import { useCallback, useEffect, useImperativeHandle, useReducer } from 'react';
import { View } from 'react-native';
import { useForegroundValue } from '../../dev/fakes/useForegroundValue';
import { MODEL_INPUT_SIZE } from '../../src/domain/recognition/RgbImage';
import type {
  Camera,
  CameraPermission,
  CameraStatus,
  CameraViewProps,
  CapturedPhoto,
} from '../../src/services/camera/Camera';

/** A mounted screen sees a new `permissionStatus` or `status` on its return to the foreground. */
interface FakeCamera extends Camera {
  permissionStatus: CameraPermission['status'];
  /** The user's answer to the system prompt. */
  permissionAnswer: 'granted' | 'denied';
  permissionRequestCount: number;
  status: CameraStatus;
  /** A 'pending' capture never settles. */
  captureOutcome: 'success' | 'pending' | 'error' | 'encodingError';
  /** The props of the mounted view; false when none is mounted. */
  isActive: boolean;
  isTorchOn: boolean;
}

const BLACK_IMAGE = {
  width: MODEL_INPUT_SIZE,
  height: MODEL_INPUT_SIZE,
  pixels: new Uint8Array(MODEL_INPUT_SIZE * MODEL_INPUT_SIZE * 3),
};

export function createFakeCamera(): FakeCamera {
  async function encodePhoto(): Promise<string> {
    if (camera.captureOutcome === 'encodingError') {
      throw new Error('Simulated encoding failure');
    }
    return 'data:image/jpeg;base64,';
  }

  async function capturePhoto(): Promise<CapturedPhoto> {
    if (camera.captureOutcome === 'error') {
      throw new Error('Simulated capture failure');
    }
    if (camera.captureOutcome === 'pending') {
      return new Promise(() => undefined);
    }
    return { image: BLACK_IMAGE, previewUriPromise: encodePhoto() };
  }

  function usePermission(): CameraPermission {
    const status = useForegroundValue(() => camera.permissionStatus);
    const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
    const requestPermission = useCallback(async () => {
      camera.permissionRequestCount += 1;
      camera.permissionStatus = camera.permissionAnswer;
      forceRender();
      return camera.permissionAnswer === 'granted';
    }, []);
    return { status, requestPermission };
  }

  function CameraView({
    ref,
    isActive,
    isTorchOn,
    onStatusChange,
  }: CameraViewProps) {
    const status = useForegroundValue(() => camera.status);
    useImperativeHandle(ref, () => ({ capturePhoto }), []);

    useEffect(() => {
      onStatusChange(status);
    }, [onStatusChange, status]);

    useEffect(() => {
      Object.assign(camera, { isActive, isTorchOn });
      return () => {
        Object.assign(camera, { isActive: false, isTorchOn: false });
      };
    }, [isActive, isTorchOn]);

    return <View testID="camera-view" />;
  }

  const camera: FakeCamera = {
    permissionStatus: 'granted',
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    status: { type: 'ready', hasTorch: true },
    captureOutcome: 'success',
    isActive: false,
    isTorchOn: false,
    usePermission,
    CameraView,
  };
  return camera;
}
