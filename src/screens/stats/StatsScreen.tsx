import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyTabScreen } from '../../components/EmptyTabScreen';
import { findCountry } from '../../data/countries';
import type { Calculation } from '../../domain/calculation/Calculation';
import { calculateStats } from '../../domain/stats/calculateStats';
import { useIsPremium, useProfile } from '../../hooks/useAppStore';
import { useFocusedCalculations } from '../../hooks/useFocusedCalculations';
import { useToday } from '../../hooks/useToday';
import { DeferredContent } from '../../ui/DeferredContent';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { CategoryChartCard } from './CategoryChartCard';
import { DecisionSplitCard } from './DecisionSplitCard';
import { EntryAverageChart } from './EntryAverageChart';
import { LockedChartsCard } from './LockedChartsCard';
import { SkippedTimeCard } from './SkippedTimeCard';
import { SpendingCards } from './SpendingCards';
import { WeeklyTotalChart } from './WeeklyTotalChart';

const MONDAY = 1;

function StatsContent({ calculations }: { calculations: Calculation[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { country } = useProfile();
  const isPremium = useIsPremium();
  const stats = calculateStats(
    calculations,
    today,
    findCountry(country)?.firstWeekday ?? MONDAY,
  );

  return (
    <Screen
      hasTabBar
      header={
        <TabHeader title={t('tabs.stats')} subtitle={t('stats.subtitle')} />
      }
    >
      <SpendingCards stats={stats} />
      {isPremium && <WeeklyTotalChart stats={stats} />}
      <SkippedTimeCard calculations={calculations} />
      {isPremium ? (
        <DeferredContent>
          <CategoryChartCard calculations={calculations} />
          <EntryAverageChart stats={stats} />
          <DecisionSplitCard stats={stats} />
        </DeferredContent>
      ) : (
        <>
          <LockedChartsCard />
          <DecisionSplitCard stats={stats} />
        </>
      )}
    </Screen>
  );
}

// A change of focus re-renders the screen, but leaves these props unchanged.
const MemoizedStatsContent = memo(StatsContent);

export function StatsScreen() {
  const calculations = useFocusedCalculations();
  return calculations.length === 0 ? (
    <EmptyTabScreen tab="stats" illustration="bar_chart" />
  ) : (
    <MemoizedStatsContent calculations={calculations} />
  );
}
