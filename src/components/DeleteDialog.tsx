import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../hooks/useActionRunner';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** Selects the label of the confirm button. */
  verb?: 'delete' | 'remove';
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** Asks before it runs a store action that deletes data. */
export function DeleteDialog({
  verb = 'delete',
  onDelete,
  onClose,
  ...dialogProps
}: DeleteDialogProps) {
  const { t } = useTranslation();
  const runAction = useActionRunner();

  // The dialog closes first, because it would cover the toast of a failed write.
  function confirmDeletion() {
    onClose();
    runAction(onDelete);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      confirmLabel={t(`common.${verb}`)}
      cancelLabel={t('common.cancel')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
