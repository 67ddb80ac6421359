import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useUnsavedChanges } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import type { Calculation } from '../../../domain/calculation/Calculation';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppActions } from '../../../hooks/useAppStore';
import { createOptionalCountSchema } from '../../../i18n/fieldSchemas';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { ChipGroup } from '../../../ui/ChipGroup';
import { SheetFooter } from '../../../ui/SheetFooter';
import { Text } from '../../../ui/Text';
import { formatTimePerUse } from './formatTimePerUse';

const PRESET_USE_COUNTS = [5, 30, 100, 500];

interface UseCountFormProps {
  calculation: Calculation;
  onSaved: () => void;
}

/** A preset saves at once. Saving an empty field removes the count. */
export function UseCountForm({ calculation, onSaved }: UseCountFormProps) {
  const formatter = useFormatter();
  const { t, formatNumberInput } = formatter;
  const { updateCalculation } = useAppActions();
  const runAction = useActionRunner();
  const { id, recurrence, expectedUseCount: savedCount } = calculation;

  const schema = z.object({ count: createOptionalCountSchema(formatter) });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { count: savedCount ? formatNumberInput(savedCount) : '' },
  });
  const typedCount = schema.safeParse(useWatch({ control })).data?.count;
  useUnsavedChanges(formState.isDirty);

  async function saveCount(expectedUseCount: number | undefined) {
    await updateCalculation(id, { expectedUseCount });
    onSaved();
  }
  const saveTypedCount = () =>
    runAction(handleSubmit(({ count }) => saveCount(count)));

  return (
    <>
      <Text color="textSecondary">
        {t(
          recurrence === 'once'
            ? 'decision.uses.question'
            : 'decision.uses.recurringQuestion',
        )}
      </Text>
      <ChipGroup
        hasEqualWidths
        label={t('decision.uses.presets')}
        options={PRESET_USE_COUNTS.map(value => ({
          value,
          label: formatNumberInput(value),
        }))}
        selectedValue={typedCount}
        onSelect={count => runAction(() => saveCount(count))}
      />
      <FormTextField
        control={control}
        name="count"
        inputMode="numeric"
        selectTextOnFocus
        label={t('decision.uses.label')}
        hint={formatTimePerUse(
          { ...calculation, expectedUseCount: typedCount },
          formatter,
        )}
        onSubmitEditing={saveTypedCount}
      />
      <SheetFooter>
        <Button label={t('common.save')} onPress={saveTypedCount} />
      </SheetFooter>
    </>
  );
}
