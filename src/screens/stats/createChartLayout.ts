import { calculateAxisMaximum } from '../../domain/stats/calculateAxisMaximum';
import type { WeekTotal } from '../../domain/stats/calculateStats';

const AXIS_HEIGHT = 120;
/** Room for a point that lies on the lowest or highest grid line. */
const VERTICAL_PADDING = 8;
/** How far an outlier rises above the axis. */
const OUTLIER_HEIGHT = 24;

export type WeekMetric = 'minutes' | 'averageMinutes';

export interface ChartPoint {
  week: WeekTotal;
  minutes: number;
  /** The centre of the week's column, as a percentage of the width from the start edge. */
  xPercent: number;
  y: number;
  isOutlier: boolean;
}

/** Vertical values are in points from the top of the canvas. */
export interface ChartLayout {
  height: number;
  baselineY: number;
  axisTopY: number;
  hasOutlier: boolean;
  /** Highest first. */
  ticks: { minutes: number; y: number }[];
  points: ChartPoint[];
}

export function createChartLayout(
  weeks: WeekTotal[],
  metric: WeekMetric,
): ChartLayout {
  const axisMaximum = calculateAxisMaximum(weeks.map(week => week[metric]));
  const hasOutlier = weeks.some(week => week[metric] > axisMaximum);
  const axisTopY = VERTICAL_PADDING + (hasOutlier ? OUTLIER_HEIGHT : 0);
  const baselineY = axisTopY + AXIS_HEIGHT;

  function calculateY(minutes: number): number {
    return Math.max(
      VERTICAL_PADDING,
      baselineY - (minutes / axisMaximum) * AXIS_HEIGHT,
    );
  }

  return {
    height: baselineY + VERTICAL_PADDING,
    baselineY,
    axisTopY,
    hasOutlier,
    ticks: [axisMaximum, axisMaximum / 2, 0].map(minutes => ({
      minutes,
      y: calculateY(minutes),
    })),
    points: weeks.map((week, index) => ({
      week,
      minutes: week[metric],
      xPercent: ((index + 0.5) / weeks.length) * 100,
      y: calculateY(week[metric]),
      isOutlier: week[metric] > axisMaximum,
    })),
  };
}
