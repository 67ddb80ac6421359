import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT_FOR_TALL_HERO = 780;

/** True where a tall hero card would push the slider or the points behind the footer. */
export function useIsHeroCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT_FOR_TALL_HERO;
}
