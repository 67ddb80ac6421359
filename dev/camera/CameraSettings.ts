import type { CameraPermission } from '../../src/services/camera/Camera';

export const CAMERA_SOURCES = [
  'coffee',
  'cat',
  'brick',
  'chosenPhoto',
  'webcam',
] as const;

export const CAMERA_OUTCOMES = [
  'success',
  'noDevice',
  'startError',
  'captureError',
] as const;

export interface CameraSettings {
  source: (typeof CAMERA_SOURCES)[number];
  /** Shown while `source` is 'chosenPhoto'. Without it the camera has no device. */
  chosenPhotoUrl: string | undefined;
  permissionStatus: CameraPermission['status'];
  /** The user's answer to the system prompt. With 'pending', the request never settles. */
  permissionAnswer: 'granted' | 'denied' | 'pending';
  outcome: (typeof CAMERA_OUTCOMES)[number];
}
