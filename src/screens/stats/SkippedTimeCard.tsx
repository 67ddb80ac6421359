import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Calculation } from '../../domain/calculation/Calculation';
import { sumSkippedMinutes } from '../../domain/stats/sumSkippedMinutes';
import { getMonthRange } from '../../domain/stats/TimeRange';
import { useToday } from '../../hooks/useToday';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function SkippedTimeCard({
  calculations,
}: {
  calculations: Calculation[];
}) {
  const { t, formatHours } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const monthMinutes = sumSkippedMinutes(calculations, getMonthRange(today));
  const totalMinutes = sumSkippedMinutes(calculations);

  return (
    <Card onPress={() => navigation.navigate('Savings')}>
      <Row>
        <IllustrationTile name="hourglass_not_done" tone="success" />
        <Stack flex={1} gap="none">
          <Text variant="caption" color="textSecondary">
            {t('stats.timeKept.month')}
          </Text>
          <FittedText color="success">{formatHours(monthMinutes)}</FittedText>
          {totalMinutes === 0 && (
            <Text variant="caption" color="textSecondary">
              {t('stats.timeKept.hint')}
            </Text>
          )}
          {totalMinutes > monthMinutes && (
            <Text variant="caption" color="textSecondary">
              {t('stats.timeKept.total', {
                workTime: formatHours(totalMinutes),
              })}
            </Text>
          )}
        </Stack>
        <Icon
          icon={ChevronRight}
          size={16}
          color="textSecondary"
          isDirectional
        />
      </Row>
    </Card>
  );
}
