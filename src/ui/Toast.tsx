import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { STATUS_ICONS } from './statusIcons';
import { Text } from './Text';
import { Tile } from './Tile';
import { RADII, SCREEN_GUTTER, SHADOWS, SPACING } from './tokens';
import { TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';
import type { ToastOptions } from './useToast';

/** Sits at the top, where neither the keyboard nor the tab bar covers it, and lets touches through. */
export function Toast({ message, tone = 'neutral' }: ToastOptions) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.toast, { top: insets.top + SPACING.sm }]}
    >
      <Tile size={32} tone={tone}>
        <Icon
          icon={STATUS_ICONS[tone]}
          size={18}
          color={TONES[tone].foreground}
        />
      </Tile>
      <Text role="alert" variant="label" color="onInverseSurface">
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
}));
