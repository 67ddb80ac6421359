import { Rect } from 'react-native-svg';
import { ChartCanvas } from './ChartCanvas';

const BAR_HEIGHT = 8;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
/** Keeps the smallest share at least as wide as the bar's rounded ends. */
const MIN_WIDTH_PERCENT = 3;

interface ShareBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  remainderColor: string;
}

export function ShareBar({ fraction, color, remainderColor }: ShareBarProps) {
  return (
    <ChartCanvas height={BAR_HEIGHT}>
      <Rect {...BAR_SHAPE} width="100%" fill={remainderColor} />
      {fraction > 0 && (
        <Rect
          {...BAR_SHAPE}
          width={`${Math.max(fraction * 100, MIN_WIDTH_PERCENT)}%`}
          fill={color}
        />
      )}
    </ChartCanvas>
  );
}
