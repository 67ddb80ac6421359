import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from './createThemedStyles';
import { PressableScale } from './PressableScale';
import { RADII, SHADOWS, SPACING, type SpacingToken } from './tokens';
import { TONES, type Tone } from './tones';
import { useTheme } from './useTheme';

interface CardProps {
  /** Replaces the raised surface with a flat tint. */
  tone?: Tone;
  padding?: SpacingToken;
  gap?: SpacingToken;
  /** Makes the whole card a button, which must not contain other controls. */
  onPress?: () => void;
  accessible?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({
  tone,
  padding = 'lg',
  gap = 'md',
  onPress,
  style,
  ...props
}: CardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    { borderRadius: RADII.card, padding: SPACING[padding], gap: SPACING[gap] },
    tone ? { backgroundColor: colors[TONES[tone].background] } : styles.raised,
    style,
  ];

  return onPress ? (
    <PressableScale {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  raised: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOWS.card,
  },
}));
