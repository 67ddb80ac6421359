import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORY_STYLES } from '../../components/categoryStyles';
import type { Calculation } from '../../domain/calculation/Calculation';
import { filterSpending } from '../../domain/stats/filterSpending';
import {
  sumByCategory,
  type CategoryTotal,
} from '../../domain/stats/sumByCategory';
import { sumMinutes } from '../../domain/stats/sumMinutes';
import { getMonthRange } from '../../domain/stats/TimeRange';
import { useToday } from '../../hooks/useToday';
import { useFormatter } from '../../i18n/useFormatter';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';
import { ShareBar } from './ShareBar';

const PERIODS = ['month', 'allTime'] as const;

function CategoryRow({
  category,
  minutes,
  fraction,
}: CategoryTotal & { fraction: number }) {
  const { t, formatHours, formatPercent } = useFormatter();
  const { colors } = useTheme();
  const { illustration, color } = CATEGORY_STYLES[category];
  return (
    <Row accessible>
      <IllustrationTile name={illustration} />
      <Stack flex={1} gap="xs">
        <Row canWrap justify="between" style={styles.labels}>
          <Text variant="bodyStrong">{t(`categories.${category}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatHours(minutes)} · {formatPercent(fraction)}
          </Text>
        </Row>
        <ShareBar
          fraction={fraction}
          color={color}
          remainderColor={colors.surfaceVariant}
        />
      </Stack>
    </Row>
  );
}

export function CategoryChartCard({
  calculations,
}: {
  calculations: Calculation[];
}) {
  const { t } = useFormatter();
  const today = useToday();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const range = period === 'month' ? getMonthRange(today) : undefined;
  const categoryTotals = sumByCategory(filterSpending(calculations, range));
  const totalMinutes = sumMinutes(categoryTotals);

  return (
    <Card>
      <Stack gap="xs">
        <SectionHeader title={t('stats.categories.title')} />
        <ChipGroup
          label={t('stats.categories.period')}
          options={PERIODS.map(value => ({
            value,
            label: t(`stats.period.${value}`),
          }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
      </Stack>
      {categoryTotals.map(total => (
        <CategoryRow
          key={total.category}
          {...total}
          fraction={total.minutes / totalMinutes}
        />
      ))}
      {categoryTotals.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('stats.noSpending')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { rowGap: 0 },
});
