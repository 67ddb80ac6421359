import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { CATEGORY_STYLES } from '../../components/categoryStyles';
import { describeCalculation } from '../../components/describeCalculation';
import { useUnsavedChanges } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import type { Calculation } from '../../domain/calculation/Calculation';
import { CATEGORIES } from '../../domain/Category';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { createNameSchema } from '../../i18n/fieldSchemas';
import { useFormatter } from '../../i18n/useFormatter';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { SheetFooter } from '../../ui/SheetFooter';

interface EntryNameFormProps {
  calculation: Calculation;
  onSaved: () => void;
}

export function EntryNameForm({ calculation, onSaved }: EntryNameFormProps) {
  const formatter = useFormatter();
  const { t, language } = formatter;
  const { updateCalculation } = useAppActions();
  const runAction = useActionRunner();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        label: createNameSchema(formatter),
        category: z.enum(CATEGORIES).nullable(),
      }),
    ),
    defaultValues: {
      label: calculation.label ?? '',
      category: calculation.category ?? null,
    },
  });
  const { field: categoryField } = useController({ control, name: 'category' });
  useUnsavedChanges(formState.isDirty);

  const productName = describeCalculation(
    { ...calculation, label: undefined },
    language,
  ).name;

  const saveDetails = handleSubmit(async ({ label, category }) => {
    await updateCalculation(calculation.id, {
      label: label || undefined,
      category: category ?? undefined,
    });
    onSaved();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t('result.name.label')}
        placeholder={productName ?? t('result.name.placeholder')}
      />
      <ChipGroup
        label={t('result.name.category')}
        options={CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
          illustration: CATEGORY_STYLES[value].illustration,
        }))}
        selectedValue={categoryField.value ?? undefined}
        onSelect={value =>
          categoryField.onChange(value === categoryField.value ? null : value)
        }
      />
      <SheetFooter>
        <Button
          label={t('common.save')}
          onPress={() => runAction(saveDetails)}
        />
      </SheetFooter>
    </>
  );
}
