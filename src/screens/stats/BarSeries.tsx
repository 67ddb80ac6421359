import { G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/useTheme';
import type { SeriesProps } from './WeekChart';

const BAR_WIDTH_PERCENT = 5.6;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 3;

export function BarSeries({
  layout: { points, baselineY, axisTopY },
  selectedPoint,
}: SeriesProps) {
  const { colors } = useTheme();
  return points.map(point => {
    const height = Math.max(baselineY - point.y, MIN_BAR_HEIGHT);
    const startPercent = point.xPercent - BAR_WIDTH_PERCENT / 2;
    return (
      <G key={point.week.firstDate}>
        <Rect
          x={`${startPercent}%`}
          y={baselineY - height}
          width={`${BAR_WIDTH_PERCENT}%`}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={point.minutes > 0 ? colors.primary : colors.borderStrong}
          fillOpacity={point === selectedPoint ? 1 : 0.35}
        />
        {/* A slanted gap marks a bar that the axis cuts short. */}
        {point.isOutlier && (
          <Line
            x1={`${startPercent - 1}%`}
            x2={`${startPercent + BAR_WIDTH_PERCENT + 1}%`}
            y1={axisTopY - 3}
            y2={axisTopY - 11}
            stroke={colors.surface}
            strokeWidth={4}
          />
        )}
      </G>
    );
  });
}
