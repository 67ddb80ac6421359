import { useMemo } from 'react';
import {
  COUNTRY_CODES,
  findCountry,
  getCountryName,
  getCountrySearchTexts,
} from '../data/countries';
import { searchItems } from '../domain/search/searchItems';
import { sortByName } from '../i18n/sortByName';
import { useFormatter } from '../i18n/useFormatter';
import type { PickerOption } from '../ui/PickerList';
import { CountryFlag } from './CountryFlag';

/** Returns the countries that match `query`. The known codes of `suggestedCountries` come first. */
export function useCountryOptions(
  query: string,
  suggestedCountries: string[],
): PickerOption<string>[] {
  const { t, language } = useFormatter();
  const sortedCountries = useMemo(
    () => sortByName(COUNTRY_CODES, language, getCountryName),
    [language],
  );
  const countries = new Set([
    ...suggestedCountries.filter(findCountry),
    ...sortedCountries,
  ]);

  const matches = searchItems([...countries], query, country =>
    getCountrySearchTexts(country, language),
  );

  return matches.map(country => {
    const section = suggestedCountries.includes(country) ? 'suggested' : 'all';
    return {
      value: country,
      title: getCountryName(country, language),
      leading: <CountryFlag country={country} />,
      note: findCountry(country)?.currency,
      sectionTitle: query ? undefined : t(`settings.country.${section}`),
    };
  });
}
