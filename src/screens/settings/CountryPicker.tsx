import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountryOptions } from '../../components/useCountryOptions';
import { useServices } from '../../hooks/useServices';
import { PickerSheet } from '../../ui/PickerSheet';
import type { SheetProps } from '../../ui/Sheet';

interface CountryPickerProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  selectedCountry: string;
  onSelect: (country: string) => void;
}

export function CountryPicker({
  selectedCountry,
  ...sheetProps
}: CountryPickerProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const [query, setQuery] = useState('');
  const options = useCountryOptions(query, [
    selectedCountry,
    device.getCountryCode(),
  ]);

  return (
    <PickerSheet
      {...sheetProps}
      options={options}
      selectedValue={selectedCountry}
      query={query}
      onQueryChange={setQuery}
      searchLabel={t('settings.country.search')}
      clearSearchLabel={t('common.clearSearch')}
      emptyMessage={t('settings.country.empty')}
    />
  );
}
