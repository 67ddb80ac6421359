import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';

interface RemoveDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  onRemove: () => Promise<void>;
  onClose: () => void;
}

export function RemoveDialog({
  onRemove,
  onClose,
  ...dialogProps
}: RemoveDialogProps) {
  const { t } = useTranslation();
  const runAction = useActionRunner();

  // The dialog closes first, because it would cover the toast of a failed write.
  function confirmRemoval() {
    onClose();
    runAction(onRemove);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      confirmLabel={t('common.remove')}
      cancelLabel={t('common.cancel')}
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
}
