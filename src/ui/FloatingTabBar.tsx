import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from './createThemedStyles';
import { estimateTextWidth } from './estimateTextWidth';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { RADII, SCREEN_GUTTER, SHADOWS, SPACING } from './tokens';
import { useBottomInset } from './useBottomInset';
import { useFittedFontSize } from './useFittedFontSize';
import { CENTER_BUTTON_OFFSET, TAB_BAR_HEIGHT } from './useTabBarInset';

const CENTER_BUTTON_SIZE = 62;

interface TabBarAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface TabBarItem extends TabBarAction {
  key: string;
  isSelected: boolean;
}

interface FloatingTabBarProps {
  /** An even number of tabs: half go on each side of the centre button. */
  items: readonly TabBarItem[];
  centerButton: TabBarAction;
}

export function FloatingTabBar({ items, centerButton }: FloatingTabBarProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  // All labels take the size at which the longest one fits.
  const { fittedFontSize, onLayout } = useFittedFontSize(
    'micro',
    Math.max(...items.map(item => estimateTextWidth(item.label))),
  );

  const tabs = items.map(({ key, label, icon, isSelected, onPress }) => {
    const color = isSelected ? 'primary' : 'textSecondary';
    return (
      <PressableScale
        key={key}
        role="tab"
        aria-selected={isSelected}
        hapticEffect="selection"
        onPress={onPress}
        onLayout={onLayout}
        style={styles.tab}
      >
        <Icon icon={icon} size={22} color={color} />
        <Text
          variant={isSelected ? 'microStrong' : 'micro'}
          color={color}
          align="center"
          fittedFontSize={fittedFontSize}
        >
          {label}
        </Text>
      </PressableScale>
    );
  });
  const centerIndex = tabs.length / 2;

  // The container includes the raised button, because Android drops touches outside a parent's bounds.
  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {tabs.slice(0, centerIndex)}
        <View style={styles.centerGap} />
        {tabs.slice(centerIndex)}
      </View>
      <PressableScale
        aria-label={centerButton.label}
        onPress={centerButton.onPress}
        style={styles.centerButton}
      >
        <Icon icon={centerButton.icon} size={26} color="onPrimary" />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: CENTER_BUTTON_OFFSET,
    pointerEvents: 'box-none',
  },
  // Hides content that would scroll between the bar and the bottom of the screen.
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    top: CENTER_BUTTON_OFFSET + TAB_BAR_HEIGHT / 2,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 2,
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  centerGap: { width: CENTER_BUTTON_SIZE },
  centerButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.accent,
  },
}));
