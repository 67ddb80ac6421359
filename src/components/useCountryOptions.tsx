import { useMemo } from 'react';
import { COUNTRY_CODES, findCountry, getCountryName } from '../data/countries';
import type { Language } from '../domain/Language';
import { searchItems } from '../domain/search/searchItems';
import { useFormatter } from '../i18n/useFormatter';
import type { PickerOption } from '../ui/PickerList';
import { CountryFlag } from './CountryFlag';

function sortCountriesByName(language: Language): string[] {
  const collator = new Intl.Collator(language);
  return [...COUNTRY_CODES].sort((first, second) =>
    collator.compare(
      getCountryName(first, language),
      getCountryName(second, language),
    ),
  );
}

/** Returns the countries that match `query`. The known codes of `suggestedCountries` come first. */
export function useCountryOptions(
  query: string,
  suggestedCountries: string[],
): PickerOption<string>[] {
  const { t, language } = useFormatter();
  const sortedCountries = useMemo(
    () => sortCountriesByName(language),
    [language],
  );
  const countries = new Set([
    ...suggestedCountries.filter(findCountry),
    ...sortedCountries,
  ]);

  function getSearchTexts(country: string): string[] {
    return [
      getCountryName(country, language),
      getCountryName(country, 'en'),
      country,
    ];
  }

  return searchItems([...countries], query, getSearchTexts).map(country => {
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
