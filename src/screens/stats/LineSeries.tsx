import { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../ui/useTheme';
import type { SeriesProps } from './WeekChart';

/** Joins the weeks that have entries. The segments that reach an outlier are dashed. */
export function LineSeries({ layout, selectedPoint }: SeriesProps) {
  const { colors } = useTheme();
  const points = layout.points.filter(({ week }) => week.entryCount > 0);
  const strokeProps = { stroke: colors.primary, strokeWidth: 2 };

  return (
    <>
      {points.map((point, index) => {
        const nextPoint = points[index + 1];
        return (
          nextPoint && (
            <Line
              key={point.week.firstDate}
              {...strokeProps}
              x1={`${point.xPercent}%`}
              y1={point.y}
              x2={`${nextPoint.xPercent}%`}
              y2={nextPoint.y}
              strokeDasharray={
                point.isOutlier || nextPoint.isOutlier ? [4, 4] : undefined
              }
            />
          )
        );
      })}
      {points.map(point => (
        <Circle
          key={point.week.firstDate}
          {...strokeProps}
          cx={`${point.xPercent}%`}
          cy={point.y}
          r={point === selectedPoint ? 5 : 3.5}
          fill={point === selectedPoint ? colors.primary : colors.surface}
        />
      ))}
    </>
  );
}
