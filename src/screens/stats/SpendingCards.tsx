import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Stats } from '../../domain/stats/calculateStats';
import { useFormatter } from '../../i18n/useFormatter';
import { Badge } from '../../ui/Badge';
import { estimateTextWidth } from '../../ui/estimateTextWidth';
import { Row } from '../../ui/Row';
import { StatCard } from '../../ui/StatCard';
import { Text } from '../../ui/Text';
import { describeChange } from './describeChange';

const MIN_CARD_WIDTH = 130;
const MIN_VALUE_FONT_SIZE = 18;

interface SpendingCardProps {
  period: 'week' | 'month';
  minutes: number;
  children: ReactNode;
}

/** Takes a line of its own when its figure or the system font is too large for half a line. */
function SpendingCard({ period, minutes, children }: SpendingCardProps) {
  const { fontScale } = useWindowDimensions();
  const { t, formatHours } = useFormatter();
  const value = formatHours(minutes);
  const minWidth = Math.max(
    MIN_CARD_WIDTH,
    estimateTextWidth(value) * MIN_VALUE_FONT_SIZE,
  );
  return (
    <Row
      testID={`spending-${period}`}
      align="stretch"
      style={[styles.card, { flexBasis: minWidth * fontScale }]}
    >
      <StatCard label={t(`stats.period.${period}`)} value={value}>
        {children}
      </StatCard>
    </Row>
  );
}

export function SpendingCards({ stats }: { stats: Stats }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { currentWeek, currentMonth, previousWeekToDateMinutes, topCategory } =
    stats;
  const change = describeChange(
    currentWeek.minutes,
    previousWeekToDateMinutes,
    formatter,
  );

  return (
    <Row canWrap align="stretch">
      <SpendingCard period="week" minutes={currentWeek.minutes}>
        {change && (
          <>
            <Badge {...change} />
            <Text variant="micro" color="textSecondary">
              {t('stats.change.baseline')}
            </Text>
          </>
        )}
      </SpendingCard>
      <SpendingCard period="month" minutes={currentMonth.minutes}>
        {topCategory && (
          <>
            <Badge label={t(`categories.${topCategory}`)} />
            <Text variant="micro" color="textSecondary">
              {t('stats.topCategory')}
            </Text>
          </>
        )}
      </SpendingCard>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
