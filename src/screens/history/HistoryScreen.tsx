import { memo } from 'react';
import { EmptyTabScreen } from '../../components/EmptyTabScreen';
import type { VisibleHistory } from '../../domain/history/applyHistoryLimit';
import { useVisibleCalculations } from '../../hooks/useVisibleCalculations';
import { Screen } from '../../ui/Screen';
import { HistoryHeader } from './HistoryHeader';
import { HistoryList } from './HistoryList';
import { useHistoryFilter } from './useHistoryFilter';

function HistoryContent({ visibleCalculations, hiddenCount }: VisibleHistory) {
  const filter = useHistoryFilter();
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<HistoryHeader filter={filter} />}
    >
      <HistoryList
        calculations={visibleCalculations}
        hiddenCount={hiddenCount}
        filter={filter}
      />
    </Screen>
  );
}

// A change of focus re-renders the screen, but leaves these props unchanged.
const MemoizedHistoryContent = memo(HistoryContent);

export function HistoryScreen() {
  const history = useVisibleCalculations();
  return history.visibleCalculations.length === 0 ? (
    <EmptyTabScreen tab="history" illustration="receipt" />
  ) : (
    <MemoizedHistoryContent {...history} />
  );
}
