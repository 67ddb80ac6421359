import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import type { ChartPoint } from './createChartLayout';

export const TOOLTIP_HEIGHT = 24;

interface ChartTooltipProps {
  point: ChartPoint;
  /** 0 for the first point and 1 for the last. */
  position: number;
}

/** Two spacers split the free width in the ratio of `position`, so it never overflows. */
export function ChartTooltip({ point, position }: ChartTooltipProps) {
  const { formatShortDuration } = useFormatter();
  const styles = useStyles();
  return (
    <Row
      aria-hidden
      gap="none"
      style={[styles.track, { top: point.y - TOOLTIP_HEIGHT - SPACING.sm }]}
    >
      <View style={{ flexGrow: position }} />
      <View testID="chart-tooltip" style={styles.tooltip}>
        <Text variant="microStrong" color="onInverseSurface">
          {formatShortDuration(point.minutes)}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  tooltip: {
    height: TOOLTIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: SPACING.sm,
    backgroundColor: colors.inverseSurface,
  },
}));
