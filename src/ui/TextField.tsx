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
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput variant="heading" returnKeyType="done" {...inputProps} />
    </FieldFrame>
  );
}
