import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { estimateTextWidth } from '../../../ui/estimateTextWidth';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useFittedFontSize } from '../../../ui/useFittedFontSize';
import { GuessSlider } from './GuessSlider';

interface GuessCardProps {
  stopTexts: string[];
  stopIndex: number;
  onStopIndexChange: (index: number) => void;
}

export function GuessCard({
  stopTexts,
  stopIndex,
  onStopIndexChange,
}: GuessCardProps) {
  const { t } = useTranslation();
  // One size fits every stop, so the card's height does not change during a drag.
  const { fittedFontSize, onLayout } = useFittedFontSize(
    'numericLarge',
    Math.max(...stopTexts.map(estimateTextWidth)),
  );

  return (
    <Card gap="none">
      <Stack aria-hidden gap="xs" onLayout={onLayout}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('challenge.guessQuestion')}
        </Text>
        <Text
          variant="numericLarge"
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
