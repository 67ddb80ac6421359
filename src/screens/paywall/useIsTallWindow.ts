import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** Returns whether the benefits fit beside the rest of the Paywall at the current font scale. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
}
