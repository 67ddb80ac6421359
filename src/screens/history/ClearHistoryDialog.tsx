import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import { useVisibleCalculations } from '../../hooks/useVisibleCalculations';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useToast } from '../../ui/useToast';

export function ClearHistoryDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { clearCalculations } = useAppActions();
  const runAction = useActionRunner();
  const calculations = useAppStore(state => state.calculations);
  const { hiddenCount } = useVisibleCalculations();
  const deferredCount = calculations.filter(
    ({ decision }) => decision === 'deferred',
  ).length;
  const paragraphs = [
    hiddenCount > 0 && t('history.clear.hidden', { count: hiddenCount }),
    deferredCount > 0 && t('history.clear.deferred', { count: deferredCount }),
    t('history.clear.message'),
  ];

  async function clearHistory() {
    // The dialog would cover the toast of a failed write.
    onClose();
    await clearCalculations();
    showToast({ message: t('history.clear.done') });
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('history.clear.title', { count: calculations.length })}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('common.delete')}
      cancelLabel={t('common.cancel')}
      onConfirm={() => runAction(clearHistory)}
      onCancel={onClose}
    />
  );
}
