import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from '../ui/useDoubleTapGuard';
import { useToast } from '../ui/useToast';

interface ActionRunnerOptions {
  /** Pass false for a control that stays in place and takes repeated taps, such as a switch. */
  shouldBlockSecondTap?: boolean;
}

/**
 * Returns a function that runs a store action together with whatever must follow its success.
 * A rejection shows a toast. A call made while another is pending is ignored, as is a double tap.
 */
export function useActionRunner({
  shouldBlockSecondTap = true,
}: ActionRunnerOptions = {}): (
  action: () => Promise<unknown>,
) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const blockSecondTap = useDoubleTapGuard();
  const isPending = useRef(false);

  return useCallback(
    async action => {
      if (isPending.current) {
        return;
      }
      isPending.current = true;
      if (shouldBlockSecondTap) {
        blockSecondTap();
      }
      try {
        await action();
      } catch {
        showToast({ message: t('common.saveFailed'), tone: 'danger' });
      } finally {
        isPending.current = false;
      }
    },
    [blockSecondTap, shouldBlockSecondTap, showToast, t],
  );
}
