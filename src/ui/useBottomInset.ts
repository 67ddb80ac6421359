import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './tokens';

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}
