import { useMemo, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from './createThemedStyles';
import { FieldContext } from './FieldContext';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { RADII, SPACING } from './tokens';

export interface FieldFrameProps {
  /** Also the accessibility label of the `TextInput` inside. */
  label: string;
  isLabelHidden?: boolean;
  /** Secondary text opposite the label. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  /** A `TextInput` and its accessories, laid out in a row. The focus ring follows the input. */
  children: ReactNode;
}

export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  const field = useMemo(
    () => ({ label, hasError, setIsFocused }),
    [label, hasError],
  );

  return (
    <Stack gap="sm" style={style}>
      <View
        style={[
          styles.frame,
          !isLabelHidden && styles.labelled,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      >
        {!isLabelHidden && (
          <Row canWrap justify="between" style={styles.labels}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            {hint ? (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            ) : null}
          </Row>
        )}
        <FieldContext value={field}>
          <Row gap="sm">{children}</Row>
        </FieldContext>
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

/** The inset shadow thickens the border without moving the content. */
function createRingStyle(color: string): ViewStyle {
  return { borderColor: color, boxShadow: `inset 0px 0px 0px 1px ${color}` };
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  labelled: { paddingTop: SPACING.md, paddingBottom: 6 },
  labels: { rowGap: 0 },
  focused: createRingStyle(colors.primary),
  invalid: createRingStyle(colors.danger),
}));
