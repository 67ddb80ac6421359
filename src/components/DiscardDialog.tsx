import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before typed text is lost. */
export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('app.discard.title')}
      message={t('app.discard.message')}
      confirmLabel={t('app.discard.confirm')}
      cancelLabel={t('app.discard.cancel')}
    />
  );
}
