import type { Language } from '../domain/Language';
import { searchItems } from '../domain/search/searchItems';
import { CATALOG_ITEMS, type ProductCatalogItem } from './catalogItems';

/**
 * Returns the items that match `query` in `language`, then those that match only in English,
 * whose synonyms include brand names. A blank query returns every item.
 */
export function searchCatalogItems(
  query: string,
  language: Language,
): ProductCatalogItem[] {
  return [
    ...new Set([
      ...searchInLanguage(query, language),
      ...searchInLanguage(query, 'en'),
    ]),
  ];
}

function searchInLanguage(
  query: string,
  language: Language,
): ProductCatalogItem[] {
  return searchItems(CATALOG_ITEMS, query, item => [
    item.names[language],
    ...(item.synonyms?.[language] ?? []),
  ]);
}
