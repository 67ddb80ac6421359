import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '../../../components/DeleteDialog';
import { FormSheet } from '../../../components/FormSheet';
import { ContributionForm } from '../../../components/goal/ContributionForm';
import { GoalForm } from '../../../components/goal/GoalForm';
import type { SavingsGoal } from '../../../domain/goal/SavingsGoal';
import { useAppActions } from '../../../hooks/useAppStore';
import { Sheet } from '../../../ui/Sheet';
import { ContributionList } from './ContributionList';
import { GoalMenu } from './GoalMenu';
import type { GoalOverlay } from './GoalOverlay';

interface GoalOverlaysProps {
  goal: SavingsGoal;
  overlay: GoalOverlay | undefined;
  onOpen: (overlay: GoalOverlay) => void;
  onClose: () => void;
}

/** The sheets and dialogs that act on an existing goal. */
export function GoalOverlays({
  goal,
  overlay,
  onOpen,
  onClose,
}: GoalOverlaysProps) {
  const { t } = useTranslation();
  const { removeGoal } = useAppActions();

  return (
    <>
      <Sheet
        isOpen={overlay === 'menu'}
        onClose={onClose}
        title={t('savings.goal.options')}
      >
        <GoalMenu goal={goal} onOpen={onOpen} onClose={onClose} />
      </Sheet>
      <FormSheet
        isOpen={overlay === 'edit'}
        onClose={onClose}
        title={t('savings.goal.edit')}
      >
        <GoalForm goal={goal} onSaved={onClose} />
      </FormSheet>
      <FormSheet
        isOpen={overlay === 'addContribution'}
        onClose={onClose}
        title={t('savings.contribution.addDirect')}
      >
        <ContributionForm
          goal={goal}
          submitLabel={t('savings.contribution.add')}
          onSaved={onClose}
        />
      </FormSheet>
      <Sheet
        isOpen={overlay === 'contributions'}
        onClose={onClose}
        title={t('savings.contribution.list')}
      >
        <ContributionList goal={goal} />
      </Sheet>
      <DeleteDialog
        isOpen={overlay === 'remove'}
        title={t('savings.goal.removeTitle')}
        message={t('savings.goal.removeMessage', { name: goal.name })}
        verb="remove"
        onDelete={removeGoal}
        onClose={onClose}
      />
    </>
  );
}
