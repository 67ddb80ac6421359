import { LANGUAGES } from '../domain/Language';
import { CATALOG_ITEMS } from './catalogItems';
import { searchCatalogItems } from './searchCatalogItems';

function searchIds(query, language) {
  return searchCatalogItems(query, language).map(item => item.id);
}

it.each([
  ['kopfhorer', 'de', 'headphones'],
  ['velo', 'fr', 'bicycle'],
  ['ثلاجه', 'ar', 'refrigerator'],
  ['てれび', 'ja', 'television'],
])('ranks the name %s in %s first as %s', (query, language, expectedId) => {
  expect(searchIds(query, language)[0]).toBe(expectedId);
});

it.each([
  ['sneakers', 'en', 'shoes'],
  ['trainers', 'en', 'shoes'],
  ['TV', 'en', 'television'],
  ['phone', 'en', 'mobile_phone'],
  ['refrigerator', 'en', 'refrigerator'],
  ['frigo', 'fr', 'refrigerator'],
  ['Handy', 'de', 'mobile_phone'],
  ['coche', 'es', 'car'],
  ['tv', 'it', 'television'],
  ['tênis', 'pt', 'shoes'],
  ['スマホ', 'ja', 'mobile_phone'],
  ['جوال', 'ar', 'mobile_phone'],
])('ranks the synonym %s in %s first as %s', (query, language, expectedId) => {
  expect(searchIds(query, language)[0]).toBe(expectedId);
});

it.each(LANGUAGES)('finds a brand name in %s', language => {
  expect(searchIds('Netflix', language)).toEqual(['video_streaming']);
});

it('ranks matches in the app language before English matches', () => {
  expect(searchIds('pain', 'fr')).toEqual(['bread', 'toaster', 'paintbrush']);
});

it('returns every item once for a blank query', () => {
  expect(searchCatalogItems('', 'de')).toEqual(CATALOG_ITEMS);
});
