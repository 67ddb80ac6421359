import { useWindowDimensions } from 'react-native';

/** Includes the tile's share of the gutters, at a font scale of 1. */
const MIN_COLUMN_WIDTH = 120;
const MAX_COLUMN_COUNT = 3;

export function useRewardColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  return Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
}
