import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { MIN_TOUCH_SIZE, RADII } from './tokens';

const ICON_COLORS = {
  surface: 'text',
  hero: 'onHero',
  plain: 'textSecondary',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Accessibility label. */
  label: string;
  onPress: () => void;
  /** `hero` is for any dark background; `plain` has no background of its own. */
  variant?: keyof typeof ICON_COLORS;
  isDirectional?: boolean;
  /** Makes the button a toggle. Leave it undefined for a plain action. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  isDirectional,
  isSelected,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      {...props}
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isSelected && styles.selected,
        style,
      ]}
    >
      <Icon
        icon={icon}
        color={isSelected ? 'onHeroAction' : ICON_COLORS[variant]}
        isDirectional={isDirectional}
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  hero: { backgroundColor: colors.heroSurface },
  selected: { backgroundColor: colors.heroAction },
}));
