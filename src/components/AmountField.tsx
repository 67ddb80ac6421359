import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { FieldFrame } from '../ui/FieldFrame';
import { AmountInput, type AmountInputProps } from './AmountInput';

interface AmountFieldProps<Values extends FieldValues, Output> extends Pick<
  AmountInputProps,
  'currency' | 'variant' | 'autoFocus' | 'selectTextOnFocus' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** A field whose error depends on this amount. A change validates both again. */
  dependentField?: FieldPath<Values>;
  /** Shown after the input, such as a currency selector. */
  trailing?: ReactNode;
}

/** A labelled amount field of a react-hook-form form. Validate it with `createAmountSchema`. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  dependentField,
  trailing,
  ...inputProps
}: AmountFieldProps<Values, Output>) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: dependentField },
  });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <AmountInput
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}
