import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/useToast';

/**
 * Returns a function that runs a store action together with whatever must follow its success.
 * A rejection shows a toast. A call made while another is pending, such as a double tap, is ignored.
 */
export function useActionRunner(): (
  action: () => Promise<unknown>,
) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isPending = useRef(false);

  return useCallback(
    async action => {
      if (isPending.current) {
        return;
      }
      isPending.current = true;
      try {
        await action();
      } catch {
        showToast({ message: t('common.saveFailed'), tone: 'danger' });
      } finally {
        isPending.current = false;
      }
    },
    [showToast, t],
  );
}
