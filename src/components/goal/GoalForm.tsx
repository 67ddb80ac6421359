import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { GOAL_KINDS, type SavingsGoal } from '../../domain/goal/SavingsGoal';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useProfile } from '../../hooks/useAppStore';
import { createAmountSchema, createNameSchema } from '../../i18n/fieldSchemas';
import { useFormatter } from '../../i18n/useFormatter';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { SheetFooter } from '../../ui/SheetFooter';
import { AmountField } from '../AmountField';
import { useUnsavedChanges } from '../FormSheet';
import { FormTextField } from '../FormTextField';
import { GOAL_ILLUSTRATIONS } from './goalIllustrations';
import { useWorkTimeText } from './useWorkTimeText';

interface GoalFormProps {
  /** The goal to edit. Without it, the form creates a goal. */
  goal?: SavingsGoal;
  onSaved: () => void;
}

export function GoalForm({ goal, onSaved }: GoalFormProps) {
  const formatter = useFormatter();
  const { t, formatAmountInput } = formatter;
  const profile = useProfile();
  const { createGoal, updateGoal } = useAppActions();
  const runAction = useActionRunner();
  const { currency } = goal ?? profile;

  const amountSchema = createAmountSchema(formatter, currency);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      z.object({
        kind: z.enum(GOAL_KINDS),
        name: createNameSchema(formatter).refine(
          name => name !== '',
          t('savings.form.nameRequired'),
        ),
        targetAmount: amountSchema,
      }),
    ),
    defaultValues: {
      kind: goal?.kind ?? 'saving',
      name: goal?.name ?? '',
      targetAmount: goal ? formatAmountInput(goal.targetAmount, currency) : '',
    },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const amountText = useWatch({ control, name: 'targetAmount' });
  const workTimeText = useWorkTimeText(
    amountSchema.safeParse(amountText).data,
    currency,
  );
  useUnsavedChanges(formState.isDirty);

  const saveGoal = () =>
    runAction(
      handleSubmit(async values => {
        await (goal ? updateGoal(values) : createGoal(values));
        onSaved();
      }),
    );

  return (
    <>
      <ChipGroup
        hasEqualWidths
        label={t('savings.form.kind')}
        options={GOAL_KINDS.map(value => ({
          value,
          label: t(`savings.form.kinds.${value}`),
          illustration: GOAL_ILLUSTRATIONS[value],
        }))}
        selectedValue={kindField.value}
        onSelect={kindField.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('savings.form.name')}
        placeholder={t(`savings.form.placeholder.${kindField.value}`)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('targetAmount')}
      />
      <AmountField
        control={control}
        name="targetAmount"
        currency={currency}
        label={t('savings.form.amount')}
        hint={
          workTimeText && t('savings.form.workTime', { time: workTimeText })
        }
        onSubmitEditing={saveGoal}
      />
      <SheetFooter>
        <Button label={t('common.save')} onPress={saveGoal} />
      </SheetFooter>
    </>
  );
}
