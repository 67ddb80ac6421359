import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraPermission } from '../../services/camera/Camera';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { CloseButton } from './CloseButton';

/** Opens the system's camera prompt on mount, and gives the reason behind it. */
export function PermissionRequestView({
  requestPermission,
}: Pick<CameraPermission, 'requestPermission'>) {
  const { t } = useTranslation();

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  return (
    <Screen header={<CloseButton />}>
      <StateMessage
        illustration="camera_with_flash"
        title={t('scanner.permissionRequest.title')}
        message={t('scanner.permissionRequest.message')}
      />
    </Screen>
  );
}
