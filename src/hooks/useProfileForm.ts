import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { calculateMonthlySalary } from '../domain/profile/calculateHourlyRate';
import type { ProfileSnapshot } from '../domain/profile/Profile';
import {
  createProfileSchema,
  toProfileFormInput,
  type FixedCostsErrorField,
  type InitialProfileValues,
  type ProfileFormInput,
  type ProfileFormOutput,
} from '../i18n/profileForm';
import { useFormatter } from '../i18n/useFormatter';
import { useRevalidation } from './useRevalidation';

export type ProfileFormControl = Control<
  ProfileFormInput,
  unknown,
  ProfileFormOutput
>;

export function useProfileForm(
  initialValues: InitialProfileValues,
  currency: string,
  fixedCostsErrorField?: FixedCostsErrorField,
) {
  const formatter = useFormatter();
  const schema = useMemo(
    () => createProfileSchema(formatter, currency, fixedCostsErrorField),
    [formatter, currency, fixedCostsErrorField],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toProfileFormInput(formatter, currency, initialValues),
  });
  useRevalidation(form, schema);
  const values = schema.safeParse(useWatch({ control: form.control })).data;
  const preview: ProfileSnapshot | undefined = values && {
    ...values,
    currency,
    monthlySalary: calculateMonthlySalary(values),
  };

  return {
    form,
    /** The figures that saving would give. Absent while a field is invalid. */
    preview,
  };
}
