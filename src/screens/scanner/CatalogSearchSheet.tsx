import { useState } from 'react';
import {
  findCatalogItem,
  type ProductCatalogItem,
} from '../../data/catalogItems';
import { searchCatalogItems } from '../../data/searchCatalogItems';
import { useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import type { PickerOption } from '../../ui/PickerList';
import { PickerSheet } from '../../ui/PickerSheet';
import { appendPriceUnit } from './appendPriceUnit';
import { usePriceEstimator } from './usePriceEstimator';

interface CatalogSearchSheetProps {
  selectedItem: ProductCatalogItem | undefined;
  onSelect: (item: ProductCatalogItem) => void;
  onClose: () => void;
}

export function CatalogSearchSheet({
  selectedItem,
  onSelect,
  onClose,
}: CatalogSearchSheetProps) {
  const { t, language, formatMoney } = useFormatter();
  const { currency } = useProfile();
  const estimatePrices = usePriceEstimator();
  const [query, setQuery] = useState('');

  function createOption(item: ProductCatalogItem): PickerOption<string> {
    const priceText = formatMoney(estimatePrices(item).median, currency);
    return {
      value: item.id,
      title: item.names[language],
      subtitle: appendPriceUnit(t, priceText, item.unit),
      illustration: item.illustration,
      sectionTitle: query ? undefined : t(`categories.${item.category}`),
    };
  }

  function selectItemById(itemId: string): void {
    const item = findCatalogItem(itemId);
    if (item) {
      onSelect(item);
    }
  }

  return (
    <PickerSheet
      isOpen
      onClose={onClose}
      title={t('scanner.search.title')}
      options={searchCatalogItems(query, language).map(createOption)}
      selectedValue={selectedItem?.id}
      onSelect={selectItemById}
      query={query}
      onQueryChange={setQuery}
      searchLabel={t('scanner.search.label')}
      clearSearchLabel={t('common.clearSearch')}
      emptyMessage={t('scanner.search.empty')}
    />
  );
}
