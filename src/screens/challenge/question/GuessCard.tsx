import { useMemo } from 'react';
import type { WorkSchedule } from '../../../domain/profile/Profile';
import { useFormatter } from '../../../i18n/useFormatter';
import { Card } from '../../../ui/Card';
import { estimateTextWidth } from '../../../ui/estimateTextWidth';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useFittedFontSize } from '../../../ui/useFittedFontSize';
import { useIsNarrowWindow } from '../../../ui/useIsNarrowWindow';
import { GuessSlider } from './GuessSlider';

interface GuessCardProps {
  stopMinutes: number[];
  schedule: WorkSchedule;
  stopIndex: number;
  onStopIndexChange: (index: number) => void;
}

export function GuessCard({
  stopMinutes,
  schedule,
  stopIndex,
  onStopIndexChange,
}: GuessCardProps) {
  const { t, formatWorkTime } = useFormatter();
  const isCompact = useIsNarrowWindow();
  const valueVariant = isCompact ? 'numericValue' : 'numericLarge';
  const stopTexts = useMemo(
    () => stopMinutes.map(minutes => formatWorkTime(minutes, schedule)),
    [formatWorkTime, schedule, stopMinutes],
  );
  // One size fits every stop, so the card's height does not change during a drag.
  const { fittedFontSize, onLayout } = useFittedFontSize(
    valueVariant,
    Math.max(...stopTexts.map(estimateTextWidth)),
  );

  return (
    <Card gap="none" style={isCompact && { paddingVertical: SPACING.sm }}>
      <Stack aria-hidden gap={isCompact ? 'none' : 'xs'} onLayout={onLayout}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('challenge.guessQuestion')}
        </Text>
        <Text
          variant={valueVariant}
          align="center"
          fittedFontSize={fittedFontSize}
        >
          {stopTexts[stopIndex]}
        </Text>
      </Stack>
      <GuessSlider
        label={t('challenge.guessQuestion')}
        valueText={stopTexts[stopIndex]}
        index={stopIndex}
        maxIndex={stopTexts.length - 1}
        onIndexChange={onStopIndexChange}
      />
      <Row justify="between">
        <Text variant="caption" color="textSecondary">
          {stopTexts.at(0)}
        </Text>
        <Text variant="caption" color="textSecondary" align="end">
          {stopTexts.at(-1)}
        </Text>
      </Row>
    </Card>
  );
}
