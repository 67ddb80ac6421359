import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UnlockHistoryRow } from '../../components/UnlockHistoryRow';
import type { Calculation } from '../../domain/calculation/Calculation';
import { useFormatter } from '../../i18n/useFormatter';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StatCard } from '../../ui/StatCard';
import { SCREEN_GUTTER, SPACING } from '../../ui/tokens';
import { useBottomInset } from '../../ui/useBottomInset';
import { NoSkipsMessage } from './NoSkipsMessage';
import { SavingsRow, type SavingsRowProps } from './SavingsRow';
import { useSavingsEntries } from './useSavingsEntries';

function createSectionRows(calculations: Calculation[]): SavingsRowProps[] {
  return calculations.map((calculation, index) => ({
    calculation,
    isFirst: index === 0,
    isLast: index === calculations.length - 1,
  }));
}

function renderRow({ item }: { item: SavingsRowProps }) {
  return <SavingsRow {...item} />;
}

export function SavingsList({ goalCard }: { goalCard: ReactNode }) {
  const { t, formatHours } = useFormatter();
  const bottomInset = useBottomInset();
  const {
    deferredEntries,
    skippedEntries,
    hiddenSkippedCount,
    monthMinutes,
    totalMinutes,
  } = useSavingsEntries();
  const rows = useMemo(
    () => [deferredEntries, skippedEntries].flatMap(createSectionRows),
    [deferredEntries, skippedEntries],
  );
  const hasSkips = totalMinutes > 0;

  const header = (
    <Stack style={styles.header}>
      {goalCard}
      {hasSkips && (
        <Row align="stretch" testID="savings-totals">
          <StatCard
            label={t('savings.thisMonth')}
            value={formatHours(monthMinutes)}
            valueColor="success"
          />
          <StatCard
            label={t('savings.allTime')}
            value={formatHours(totalMinutes)}
          />
        </Row>
      )}
    </Stack>
  );
  const footer = (
    <>
      {!hasSkips && <NoSkipsMessage />}
      {hiddenSkippedCount > 0 && (
        <UnlockHistoryRow
          message={t('savings.locked', { count: hiddenSkippedCount })}
        />
      )}
    </>
  );

  return (
    <FlashList
      testID="savings-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.calculation.id}
      // By default the list keeps its first row in place, which would push a growing goal card off the top.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom: bottomInset,
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
