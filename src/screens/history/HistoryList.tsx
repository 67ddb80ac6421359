import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AdBanner } from '../../components/AdBanner';
import { UnlockHistoryRow } from '../../components/UnlockHistoryRow';
import type { Calculation } from '../../domain/calculation/Calculation';
import { groupByDay } from '../../domain/history/groupByDay';
import { useIsPremium } from '../../hooks/useAppStore';
import { SCREEN_GUTTER, SPACING } from '../../ui/tokens';
import { useTabBarInset } from '../../ui/useTabBarInset';
import { createListItems, type HistoryListItem } from './createListItems';
import { DayHeader } from './DayHeader';
import { HistoryRow } from './HistoryRow';
import { NoMatchMessage } from './NoMatchMessage';
import type { HistoryFilter } from './useHistoryFilter';

const DAYS_PER_PAGE = 30;

interface HistoryListProps {
  calculations: Calculation[];
  hiddenCount: number;
  filter: HistoryFilter;
}

export function HistoryList({
  calculations,
  hiddenCount,
  filter,
}: HistoryListProps) {
  const { t } = useTranslation();
  const { isMatch, query } = filter;
  const hasAd = !useIsPremium() && query === undefined;
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<HistoryListItem>>(null);
  const [pageCount, setPageCount] = useState(1);
  const [openRowId, setOpenRowId] = useState<string>();

  const { dayGroups, hasMore } = useMemo(
    () => groupByDay(calculations, isMatch, pageCount * DAYS_PER_PAGE),
    [calculations, isMatch, pageCount],
  );
  const items = useMemo(
    () => createListItems(dayGroups, hasAd),
    [dayGroups, hasAd],
  );

  useEffect(() => {
    setPageCount(1);
    setOpenRowId(undefined);
    listRef.current?.scrollToTop();
  }, [isMatch]);

  function handleScrollStart() {
    Keyboard.dismiss();
    setOpenRowId(undefined);
  }

  function renderItem({ item }: { item: HistoryListItem }) {
    switch (item.type) {
      case 'dayHeader':
        return <DayHeader date={item.date} spentMinutes={item.spentMinutes} />;
      case 'ad':
        return <AdBanner placement="history" style={styles.ad} />;
      case 'entry':
        return (
          <HistoryRow
            calculation={item.calculation}
            isFirst={item.isFirst}
            isLast={item.isLast}
            isOpen={item.calculation.id === openRowId}
            setOpenRowId={setOpenRowId}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      onEndReached={hasMore ? () => setPageCount(pageCount + 1) : undefined}
      onEndReachedThreshold={1}
      onScrollBeginDrag={handleScrollStart}
      // By default the list keeps its first row in place, which hides a new entry above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom: tabBarInset,
      }}
      ListEmptyComponent={<NoMatchMessage filter={filter} />}
      ListFooterComponent={
        hiddenCount > 0 ? (
          <UnlockHistoryRow
            message={t('history.unlock.message', { count: hiddenCount })}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  ad: { marginBottom: SPACING.md },
});
