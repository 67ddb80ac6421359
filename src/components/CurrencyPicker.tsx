import { useMemo, useState, type ReactElement } from 'react';
import { getCountryName, listCountriesWithCurrency } from '../data/countries';
import {
  CURRENCY_CODES,
  getCurrencyName,
  getCurrencySymbols,
} from '../data/currencies';
import { searchItems } from '../domain/search/searchItems';
import { sortByName } from '../i18n/sortByName';
import { useFormatter } from '../i18n/useFormatter';
import type { PickerOption } from '../ui/PickerList';
import { PickerSheet } from '../ui/PickerSheet';

interface CurrencyPickerProps {
  isOpen: boolean;
  onClose: () => void;
  selectedCurrency: string;
  onSelect: (currency: string) => void;
  /** Listed first. */
  suggestedCurrencies: string[];
  /** Currencies for which this is false are marked "No rate" and cannot be chosen. */
  hasRate?: (currency: string) => boolean;
  notice?: ReactElement;
}

export function CurrencyPicker({
  selectedCurrency,
  suggestedCurrencies,
  hasRate = () => true,
  ...sheetProps
}: CurrencyPickerProps) {
  const { t, language } = useFormatter();
  const [query, setQuery] = useState('');

  function getSearchTexts(currency: string): string[] {
    return [
      ...getCurrencySymbols(currency),
      getCurrencyName(currency, language),
      ...listCountriesWithCurrency(currency).map(country =>
        getCountryName(country, language),
      ),
    ];
  }

  function createOption(currency: string): PickerOption<string> {
    const section = suggestedCurrencies.includes(currency)
      ? 'suggested'
      : 'all';
    return {
      value: currency,
      title: getCurrencyName(currency, language),
      subtitle: currency,
      sectionTitle: query ? undefined : t(`pickers.currency.${section}`),
      note: hasRate(currency) ? undefined : t('pickers.currency.noRate'),
      isDisabled: !hasRate(currency),
    };
  }

  // On Hermes each comparison calls the platform's collator, so a keystroke must not sort again.
  const sortedCurrencies = useMemo(
    () =>
      sheetProps.isOpen
        ? sortByName(CURRENCY_CODES, language, getCurrencyName)
        : [],
    [sheetProps.isOpen, language],
  );
  const currencies = [
    ...new Set([...suggestedCurrencies, ...sortedCurrencies]),
  ];

  return (
    <PickerSheet
      {...sheetProps}
      title={t('pickers.currency.title')}
      options={searchItems(currencies, query, getSearchTexts).map(createOption)}
      selectedValue={selectedCurrency}
      query={query}
      onQueryChange={setQuery}
      searchLabel={t('pickers.currency.search')}
      clearSearchLabel={t('common.clearSearch')}
      emptyMessage={t('pickers.currency.empty')}
    />
  );
}
