import { SPACING } from './tokens';
import { useBottomInset } from './useBottomInset';

export const TAB_BAR_HEIGHT = 64;

/** How far the centre button rises above the bar. */
export const CENTER_BUTTON_OFFSET = 14;

/** Returns the bottom padding that lets content scroll clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + CENTER_BUTTON_OFFSET + SPACING.sm;
}
