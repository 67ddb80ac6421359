import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../ui/useToast';
import { ManualEntryView } from './ManualEntryView';
import type { PriceDraft } from './usePriceDraft';

export function PermissionDeniedView({ draft }: { draft: PriceDraft }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { showToast } = useToast();

  async function openSettings(): Promise<void> {
    try {
      await device.openSystemSettings();
    } catch {
      showToast({
        message: t('scanner.permissionDenied.settingsFailed'),
        tone: 'danger',
      });
    }
  }

  return (
    <ManualEntryView
      reason="permissionDenied"
      action={{
        label: t('scanner.permissionDenied.openSettings'),
        onPress: openSettings,
      }}
      draft={draft}
    />
  );
}
