import type { ComponentType, Ref } from 'react';
import type { RgbImage } from '../../domain/recognition/RgbImage';

export interface CameraPermission {
  status: 'undetermined' | 'granted' | 'denied';
  /** Resolves to whether the user granted the permission. */
  requestPermission(): Promise<boolean>;
}

/** The viewfinder square and the size of the camera view that contains it, in layout points. */
export interface Viewfinder {
  x: number;
  y: number;
  size: number;
  viewWidth: number;
  viewHeight: number;
}

/** The upright square inside the viewfinder. It exists only in memory. */
export interface CapturedPhoto {
  image: RgbImage;
  /** A data URI of the same square, for the frozen frame. It is encoded while the model runs. */
  previewUriPromise: Promise<string>;
}

export interface CameraViewHandle {
  capturePhoto(viewfinder: Viewfinder): Promise<CapturedPhoto>;
}

export type CameraStatus =
  | { type: 'starting' }
  | { type: 'ready'; hasTorch: boolean }
  | { type: 'noDevice' }
  | { type: 'failed' };

export interface CameraViewProps {
  ref: Ref<CameraViewHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Must keep its identity between renders. */
  onStatusChange(status: CameraStatus): void;
}

export interface Camera {
  /** A hook whose `status` refreshes when the app returns to the foreground. */
  usePermission(): CameraPermission;
  /** The live preview. It fills its parent and is mounted only with the permission granted. */
  CameraView: ComponentType<CameraViewProps>;
}
