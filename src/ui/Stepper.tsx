import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { SPACING } from './tokens';

const INPUT_WIDTH = 52;
const MIN_LABEL_WIDTH = 120;

interface StepperProps extends Pick<
  FieldFrameProps,
  'label' | 'hint' | 'error'
> {
  ref?: TextInputProps['ref'];
  /** The typed text. The caller parses it and applies the steps. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  onDecrement: () => void;
  onIncrement: () => void;
  decrementLabel: string;
  incrementLabel: string;
}

export function Stepper({
  label,
  hint,
  error,
  onDecrement,
  onIncrement,
  decrementLabel,
  incrementLabel,
  ...inputProps
}: StepperProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <FieldFrame label={label} isLabelHidden error={error}>
      <Row flex={1} gap="sm" canWrap style={styles.content}>
        <View
          style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          <Text variant="bodyStrong">{label}</Text>
          {hint ? (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          ) : null}
        </View>
        <Row gap="none">
          <IconButton
            icon={Minus}
            label={decrementLabel}
            onPress={onDecrement}
          />
          <TextInput
            {...inputProps}
            variant="heading"
            align="center"
            inputMode="decimal"
            selectTextOnFocus
            style={{ width: INPUT_WIDTH * fontScale }}
          />
          <IconButton
            icon={Plus}
            label={incrementLabel}
            onPress={onIncrement}
          />
        </Row>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  labels: { flexGrow: 1 },
});
