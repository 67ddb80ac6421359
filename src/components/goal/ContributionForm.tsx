import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { SavingsGoal } from '../../domain/goal/SavingsGoal';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { createAmountSchema } from '../../i18n/fieldSchemas';
import { useFormatter } from '../../i18n/useFormatter';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SheetFooter } from '../../ui/SheetFooter';
import { useHaptics } from '../../ui/useHaptics';
import { AmountField } from '../AmountField';
import { useUnsavedChanges } from '../FormSheet';
import { GoalProgressBar } from './GoalProgressBar';

interface ContributionFormProps {
  goal: SavingsGoal;
  /** The skipped entry that the amount comes from. Absent for a direct contribution. */
  calculationId?: string;
  initialAmount?: number;
  submitLabel: string;
  onSaved: () => void;
}

export function ContributionForm({
  goal,
  calculationId,
  initialAmount,
  submitLabel,
  onSaved,
}: ContributionFormProps) {
  const formatter = useFormatter();
  const { t, formatAmountInput } = formatter;
  const { addGoalContribution } = useAppActions();
  const { playHapticEffect } = useHaptics();
  const runAction = useActionRunner();
  const isSaved = useRef(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ amount: createAmountSchema(formatter, goal.currency) }),
    ),
    defaultValues: {
      amount: initialAmount
        ? formatAmountInput(initialAmount, goal.currency)
        : '',
    },
  });
  useUnsavedChanges(formState.isDirty);

  const saveContribution = () =>
    runAction(
      handleSubmit(async ({ amount }) => {
        // The form stays mounted while its sheet closes, where a double tap would add the amount again.
        if (isSaved.current) {
          return;
        }
        await addGoalContribution({ amount, calculationId });
        isSaved.current = true;
        playHapticEffect('success');
        onSaved();
      }),
    );

  return (
    <>
      <Card>
        <GoalProgressBar goal={goal} />
      </Card>
      <AmountField
        control={control}
        name="amount"
        currency={goal.currency}
        label={t('savings.form.amount')}
        selectTextOnFocus
        onSubmitEditing={saveContribution}
      />
      <SheetFooter>
        <Button label={submitLabel} onPress={saveContribution} />
      </SheetFooter>
    </>
  );
}
