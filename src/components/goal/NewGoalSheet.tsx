import { useTranslation } from 'react-i18next';
import { isGoalComplete } from '../../domain/goal/isGoalComplete';
import { useAppStore } from '../../hooks/useAppStore';
import { Notice } from '../../ui/Notice';
import type { SheetProps } from '../../ui/Sheet';
import { FormSheet } from '../FormSheet';
import { GoalForm } from './GoalForm';

export function NewGoalSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();
  const currentGoal = useAppStore(state => state.savingsGoal);

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('savings.goal.create')}
    >
      {currentGoal && isGoalComplete(currentGoal) && (
        <Notice
          message={t('savings.form.replaces', { name: currentGoal.name })}
        />
      )}
      <GoalForm onSaved={onClose} />
    </FormSheet>
  );
}
