import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';
import { useTheme } from './useTheme';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Makes the button a toggle. Leave it undefined for a plain action. */
  isSelected?: boolean;
  isCompact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  isSelected,
  isCompact,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = BUTTON_VARIANTS[variant];

  return (
    <PressableScale
      {...props}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      // ARIA calls a toggle button's state "pressed"; iOS and Android call it "selected".
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'secondary' && styles.outlined,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isSelected && (
        <View
          style={[styles.selectionRing, { borderColor: colors[foreground] }]}
        />
      )}
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
  outlined: { borderWidth: 1, borderColor: colors.border },
  selectionRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
}));
