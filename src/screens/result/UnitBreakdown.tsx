import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { WorkSchedule } from '../../domain/profile/Profile';
import { calculateBreakdown } from '../../domain/workTime/calculateBreakdown';
import { useFormatter } from '../../i18n/useFormatter';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { estimateTextWidth } from '../../ui/estimateTextWidth';
import { FittedText } from '../../ui/FittedText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TEXT_VARIANTS } from '../../ui/typography';

/** The gutters, the card's padding and the gaps around three dividers. */
const SPACING_WIDTH = 88;

interface Figure {
  numberText: string;
  unitLabel: string;
}

function estimateFigureWidth({ numberText, unitLabel }: Figure): number {
  return Math.max(
    estimateTextWidth(numberText) * TEXT_VARIANTS.heading.size,
    estimateTextWidth(unitLabel) * TEXT_VARIANTS.caption.size,
  );
}

/** The work time in all four units: one row where it fits, otherwise two. */
export function UnitBreakdown({
  minutes,
  schedule,
}: {
  minutes: number;
  schedule: WorkSchedule;
}) {
  const { formatNumber, getUnitLabel } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const figures = calculateBreakdown(minutes, schedule).map(
    ({ unit, value, isUpperBound }) => ({
      numberText: `${isUpperBound ? '<' : ''}${formatNumber(value, 3)}`,
      unitLabel: getUnitLabel(unit, value),
    }),
  );
  const figuresWidth = figures.reduce(
    (sum, figure) => sum + estimateFigureWidth(figure),
    0,
  );
  const fitsOneRow = figuresWidth * fontScale + SPACING_WIDTH <= width;
  const rows = fitsOneRow ? [figures] : [figures.slice(0, 2), figures.slice(2)];

  return (
    <Card padding="md">
      {rows.map((rowFigures, rowIndex) => (
        <Row key={rowIndex} gap="xs" align="stretch">
          {rowFigures.map(({ numberText, unitLabel }, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider isVertical />}
              <Stack
                accessible
                gap="none"
                justify="end"
                style={fitsOneRow ? styles.quarter : styles.half}
              >
                <FittedText variant="heading" align="center">
                  {numberText}
                </FittedText>
                <Text variant="caption" color="textSecondary" align="center">
                  {unitLabel}
                </Text>
              </Stack>
            </Fragment>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  quarter: { flexGrow: 1, flexShrink: 1 },
  half: { flex: 1 },
});
