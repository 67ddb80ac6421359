import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '../../components/DeleteDialog';
import { useAppActions } from '../../hooks/useAppStore';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/useToast';

/** It does not navigate: without a profile, the root navigator replaces the stack with onboarding. */
export function DeleteDataButton() {
  const { t } = useTranslation();
  const { deleteAllData } = useAppActions();
  const { showToast } = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function deleteData(): Promise<void> {
    await deleteAllData();
    showToast({ message: t('privacy.deletion.done'), tone: 'success' });
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        icon={Trash2}
        label={t('privacy.deletion.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <DeleteDialog
        isOpen={isDialogOpen}
        title={t('privacy.deletion.title')}
        message={t('privacy.deletion.message')}
        onDelete={deleteData}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
