import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a small phone, and on any phone whose system font is large for its width. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
