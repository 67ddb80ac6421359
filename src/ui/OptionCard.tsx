import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import type { IllustrationName } from './illustrations';
import { IllustrationTile } from './IllustrationTile';
import { PressableScale } from './PressableScale';
import { Stack } from './Stack';
import { Text } from './Text';
import { RADII, SHADOWS, SPACING } from './tokens';
import type { Script } from './typography';

interface OptionCardProps {
  title: string;
  titleScript?: Script;
  subtitle?: string;
  illustration?: IllustrationName;
  illustrationSize?: number;
  /** Replaces the check mark of the selected card. Pass `null` for neither. */
  trailing?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Shown under the title and subtitle. */
  children?: ReactNode;
}

/** A radio button drawn as a card. Put the cards of one choice in a view with `role="radiogroup"`. */
export function OptionCard({
  title,
  titleScript,
  subtitle,
  illustration,
  illustrationSize,
  trailing,
  isSelected,
  style,
  children,
  ...props
}: OptionCardProps) {
  const styles = useStyles();
  return (
    <PressableScale
      {...props}
      role="radio"
      aria-checked={isSelected}
      hapticEffect="selection"
      style={[styles.card, isSelected && styles.selected, style]}
    >
      {illustration && (
        <IllustrationTile name={illustration} size={illustrationSize} />
      )}
      <Stack flex={1} gap="none">
        <Text variant="bodyStrong" script={titleScript}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing}
      {trailing === undefined && isSelected && (
        <Icon icon={CircleCheck} color="primary" />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    // Thickens the border without moving the content.
    boxShadow: `inset 0px 0px 0px 1px ${colors.primary}`,
  },
}));
