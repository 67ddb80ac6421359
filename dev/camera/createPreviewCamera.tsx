import {
  type CSSProperties,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import type {
  Camera,
  CameraPermission,
  CameraViewProps,
} from '../../src/services/camera/Camera';
import type { CameraSettings } from './CameraSettings';
import { captureFrame } from './captureFrame';
import { startCameraFeed } from './startCameraFeed';

export interface PreviewCamera extends Camera {
  /** A mounted view follows `settings.setState` at once. */
  settings: StoreApi<CameraSettings>;
}

const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  background: 'black',
};
const TORCH_FRAME_STYLE = { ...FRAME_STYLE, filter: 'brightness(1.3)' };

export function createPreviewCamera(): PreviewCamera {
  const settings = createStore<CameraSettings>(() => ({
    source: 'coffee',
    chosenPhotoUrl: undefined,
    permissionStatus: 'undetermined',
    permissionAnswer: 'granted',
    outcome: 'success',
  }));

  // Like a phone, this prompts only while the status is undetermined.
  async function requestPermission(): Promise<boolean> {
    const { permissionStatus, permissionAnswer } = settings.getState();
    if (permissionAnswer === 'pending') {
      return new Promise(() => undefined);
    }
    if (permissionStatus === 'undetermined') {
      settings.setState({ permissionStatus: permissionAnswer });
    }
    return settings.getState().permissionStatus === 'granted';
  }

  function usePermission(): CameraPermission {
    const status = useStore(settings, state => state.permissionStatus);
    return { status, requestPermission };
  }

  function CameraView({
    ref,
    isActive,
    isTorchOn,
    onStatusChange,
  }: CameraViewProps) {
    const frameRef = useRef<HTMLCanvasElement>(null);
    const currentSettings = useStore(settings);

    useEffect(() => {
      onStatusChange({ type: 'starting' });
      if (!isActive || !frameRef.current) {
        return undefined;
      }
      const controller = new AbortController();
      const { signal } = controller;
      startCameraFeed(frameRef.current, currentSettings, signal).then(
        status => {
          if (!signal.aborted) {
            onStatusChange(status);
          }
        },
      );
      return () => controller.abort();
    }, [currentSettings, isActive, onStatusChange]);

    useImperativeHandle(ref, () => ({
      async capturePhoto(viewfinder) {
        const { outcome } = currentSettings;
        if (!frameRef.current || !isActive || outcome !== 'success') {
          throw new Error(
            `Capture failed: isActive=${isActive}, outcome=${outcome}`,
          );
        }
        return captureFrame(frameRef.current, viewfinder);
      },
    }));

    return (
      <canvas
        ref={frameRef}
        style={isTorchOn ? TORCH_FRAME_STYLE : FRAME_STYLE}
      />
    );
  }

  return { settings, usePermission, CameraView };
}
