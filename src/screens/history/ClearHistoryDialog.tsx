import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '../../components/DeleteDialog';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import { useVisibleCalculations } from '../../hooks/useVisibleCalculations';
import { useToast } from '../../ui/useToast';

export function ClearHistoryDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { clearCalculations } = useAppActions();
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
    await clearCalculations();
    showToast({ message: t('history.clear.done') });
  }

  return (
    <DeleteDialog
      isOpen
      title={t('history.clear.title', { count: calculations.length })}
      message={paragraphs.filter(Boolean).join('\n\n')}
      onDelete={clearHistory}
      onClose={onClose}
    />
  );
}
