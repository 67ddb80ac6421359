import { useMemo, useState } from 'react';
import { describeCalculation } from '../../components/describeCalculation';
import type {
  Calculation,
  CalculationSource,
} from '../../domain/calculation/Calculation';
import { CATEGORIES } from '../../domain/Category';
import { createCalculationSearch } from '../../domain/history/createCalculationSearch';
import type { Formatter } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/useFormatter';

export type SourceFilter = CalculationSource | 'all';
export type HistoryFilter = ReturnType<typeof useHistoryFilter>;

function createLocalizedSearch({ t, language, getSeparators }: Formatter) {
  const unnamedTitle = t('history.unnamed');
  const categoryNames = new Map(
    CATEGORIES.map(category => [category, t(`categories.${category}`)]),
  );

  return createCalculationSearch(calculation => {
    const { name } = describeCalculation(calculation, language);
    const categoryName =
      calculation.category && categoryNames.get(calculation.category);
    return [
      name ?? categoryName ?? unnamedTitle,
      categoryName ?? '',
      calculation.currency,
    ];
  }, getSeparators());
}

export function useHistoryFilter() {
  const formatter = useFormatter();
  const [source, setSource] = useState<SourceFilter>('all');
  // `undefined` while the search field is closed.
  const [query, setQuery] = useState<string>();
  // Not deferred: FlashList stores its data during render, and throws if that render is interrupted.
  const queryText = query ?? '';

  const createPredicate = useMemo(
    () => createLocalizedSearch(formatter),
    [formatter],
  );
  const isMatch = useMemo(() => {
    const matchesQuery = createPredicate(queryText);
    return (calculation: Calculation) =>
      (source === 'all' || calculation.source === source) &&
      matchesQuery(calculation);
  }, [createPredicate, queryText, source]);

  function resetFilter() {
    setSource('all');
    setQuery(undefined);
  }

  return { source, setSource, query, setQuery, isMatch, resetFilter };
}
