import {
  type PermissionStatus,
  useCameraPermission,
} from 'react-native-vision-camera';
import type { Camera, CameraPermission } from './Camera';
import { NativeCameraView } from './NativeCameraView';

const PERMISSION_STATUSES: Record<
  PermissionStatus,
  CameraPermission['status']
> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function usePermission(): CameraPermission {
  const { status, requestPermission } = useCameraPermission();
  return { status: PERMISSION_STATUSES[status], requestPermission };
}

export function createNativeCamera(): Camera {
  return { usePermission, CameraView: NativeCameraView };
}
