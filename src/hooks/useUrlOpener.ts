import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/useToast';
import { useServices } from './useServices';

/** Returns a function that opens `url` outside the app. A failure shows a toast. */
export function useUrlOpener(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { device } = useServices();

  return url =>
    device
      .openUrl(url)
      .catch(() => showToast({ message: t('app.linkFailed'), tone: 'danger' }));
}
