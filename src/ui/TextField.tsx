import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = Pick<FieldFrameProps, 'label' | 'hint' | 'error'> &
  TextInputProps;

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  // On an iOS number pad, any returnKeyType adds a toolbar whose button is always in English.
  const returnKeyType = inputProps.inputMode === 'numeric' ? undefined : 'done';

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        variant="heading"
        returnKeyType={returnKeyType}
        {...inputProps}
      />
    </FieldFrame>
  );
}
