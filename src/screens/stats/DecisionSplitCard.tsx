import { StyleSheet, View } from 'react-native';
import type { SpendingTotal, Stats } from '../../domain/stats/calculateStats';
import { useFormatter } from '../../i18n/useFormatter';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { ShareBar } from './ShareBar';

function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

function DecisionSplit({
  label,
  total,
}: {
  label: string;
  total: SpendingTotal;
}) {
  const { t, formatShortDuration } = useFormatter();
  const { colors } = useTheme();
  const { minutes, purchasedMinutes, undecidedMinutes } = total;
  return (
    <Stack accessible gap="xs">
      <Text variant="label">{label}</Text>
      <ShareBar
        fraction={minutes > 0 ? purchasedMinutes / minutes : 0}
        color={colors.primary}
        remainderColor={
          undecidedMinutes > 0 ? colors.borderStrong : colors.surfaceVariant
        }
      />
      <Row canWrap justify="between" style={styles.legend}>
        <LegendItem
          color={colors.primary}
          label={t('stats.decisions.purchased', {
            workTime: formatShortDuration(purchasedMinutes),
          })}
        />
        <LegendItem
          color={colors.borderStrong}
          label={t('stats.decisions.undecided', {
            workTime: formatShortDuration(undecidedMinutes),
          })}
        />
      </Row>
    </Stack>
  );
}

export function DecisionSplitCard({ stats }: { stats: Stats }) {
  const { t } = useFormatter();
  return (
    <Card>
      <SectionHeader title={t('stats.decisions.title')} />
      <DecisionSplit label={t('stats.period.week')} total={stats.currentWeek} />
      <DecisionSplit
        label={t('stats.period.month')}
        total={stats.currentMonth}
      />
      <Text variant="caption" color="textSecondary">
        {t('stats.decisions.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
});
