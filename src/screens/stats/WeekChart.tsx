import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from 'react-native-svg';
import type { WeekTotal } from '../../domain/stats/calculateStats';
import { useFormatter } from '../../i18n/useFormatter';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { ChartCanvas } from './ChartCanvas';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartTooltip';
import { ColumnSelector } from './ColumnSelector';
import {
  createChartLayout,
  type ChartLayout,
  type ChartPoint,
  type WeekMetric,
} from './createChartLayout';
import { formatWeekRange } from './formatWeekRange';
import { ValueAxis } from './ValueAxis';

export interface SeriesProps {
  layout: ChartLayout;
  selectedPoint?: ChartPoint;
}

interface WeekChartProps {
  title: string;
  weeks: WeekTotal[];
  metric: WeekMetric;
  series: ComponentType<SeriesProps>;
  /** The chart's content in words. */
  summary: string;
  /** Shown between the plot and `summary`. */
  children?: ReactNode;
}

/** A card that plots one value a week. A tap or drag shows the nearest week's dates and value. */
export function WeekChart({
  title,
  weeks,
  metric,
  series: Series,
  summary,
  children,
}: WeekChartProps) {
  const formatter = useFormatter();
  const { t, formatDate, formatHours } = formatter;
  const { colors } = useTheme();
  const lastIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const layout = createChartLayout(weeks, metric);
  const selectedPoint = layout.points[selectedIndex];
  const labelledWeeks = weeks.filter((_, index) =>
    [0, weeks.length / 2, lastIndex].includes(index),
  );

  return (
    <Card gap="sm">
      <SectionHeader
        title={title}
        detail={selectedPoint && formatWeekRange(selectedPoint.week, formatter)}
      />
      <Row gap="sm" align="start" style={styles.plot}>
        <ValueAxis layout={layout} />
        <Stack flex={1} gap="none">
          <ChartCanvas height={layout.height}>
            {layout.ticks.map(({ y }) => (
              <Line
                key={y}
                x1={0}
                x2="100%"
                y1={y}
                y2={y}
                stroke={colors.border}
              />
            ))}
            <Series layout={layout} selectedPoint={selectedPoint} />
          </ChartCanvas>
          <Row aria-hidden gap="xs" justify="between">
            {labelledWeeks.map(({ firstDate }) => (
              <Text key={firstDate} variant="micro" color="textSecondary">
                {formatDate(firstDate, 'dayMonth')}
              </Text>
            ))}
          </Row>
          {selectedPoint && (
            <ChartTooltip
              point={selectedPoint}
              position={selectedIndex / lastIndex}
            />
          )}
          <ColumnSelector
            label={title}
            valueText={
              selectedPoint &&
              `${formatWeekRange(selectedPoint.week, formatter)}: ${formatHours(selectedPoint.minutes)}`
            }
            index={selectedIndex}
            maxIndex={lastIndex}
            onIndexChange={setSelectedIndex}
          />
        </Stack>
      </Row>
      {children}
      <Text variant="caption" color="textSecondary">
        {layout.hasOutlier ? `${summary} ${t('stats.outlier')}` : summary}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The tooltip of the highest point reaches into this margin.
  plot: { marginTop: TOOLTIP_HEIGHT - SPACING.xs },
});
