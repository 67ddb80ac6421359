import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useToast } from '../../ui/useToast';

/** It does not navigate: without a profile, the root navigator replaces the stack with onboarding. */
export function DeleteDataButton() {
  const { t } = useTranslation();
  const { deleteAllData } = useAppActions();
  const { showToast } = useToast();
  const runAction = useActionRunner();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    runAction(async () => {
      await deleteAllData();
      showToast({ message: t('privacy.deletion.done'), tone: 'success' });
    });
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        icon={Trash2}
        label={t('privacy.deletion.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={t('privacy.deletion.title')}
        message={t('privacy.deletion.message')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
