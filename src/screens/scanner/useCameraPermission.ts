import { useCallback, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { CameraPermission } from '../../services/camera/Camera';

/** Reports 'denied' after any refused request. Android itself stays 'undetermined' after the first. */
export function useCameraPermission(): CameraPermission {
  const { usePermission } = useServices().camera;
  const { status, requestPermission: showSystemPrompt } = usePermission();
  const [isRefused, setIsRefused] = useState(false);

  const requestPermission = useCallback(async () => {
    const isGranted = await showSystemPrompt().catch(() => false);
    setIsRefused(!isGranted);
    return isGranted;
  }, [showSystemPrompt]);

  return {
    status: status === 'undetermined' && isRefused ? 'denied' : status,
    requestPermission,
  };
}
