import labelMap from '../../scripts/model/labelMap.json';
import { CATEGORIES } from '../domain/Category';
import { LANGUAGES } from '../domain/Language';
import { ILLUSTRATIONS } from '../ui/illustrations';
import {
  CATALOG_ITEMS,
  findCatalogItem,
  findCatalogItemByLabel,
  PRICE_UNITS,
} from './catalogItems';

function listInvalidIds(isValid) {
  return CATALOG_ITEMS.filter(item => !isValid(item)).map(item => item.id);
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('CATALOG_ITEMS', () => {
  it('has at least 340 items', () => {
    expect(CATALOG_ITEMS.length).toBeGreaterThanOrEqual(340);
  });

  it('has exactly the labels that the model recognises', () => {
    const labels = CATALOG_ITEMS.flatMap(item => item.label ?? []);

    expect(labels.sort()).toEqual(Object.keys(labelMap).sort());
  });

  it('has unique ids', () => {
    expect(listDuplicates(CATALOG_ITEMS.map(item => item.id))).toEqual([]);
  });

  it.each(LANGUAGES)('names every item in %s', language => {
    expect(listInvalidIds(item => item.names[language]?.trim())).toEqual([]);
  });

  it.each(LANGUAGES)('has unique names in %s', language => {
    expect(
      listDuplicates(CATALOG_ITEMS.map(item => item.names[language])),
    ).toEqual([]);
  });

  it.each([
    ['ar', /\p{Script=Arabic}/u],
    ['ja', /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u],
  ])('writes every name in %s in its own script', (language, scriptPattern) => {
    expect(
      listInvalidIds(item => scriptPattern.test(item.names[language])),
    ).toEqual([]);
  });

  it.each([
    ['no label other than its id', item => (item.label ?? item.id) === item.id],
    ['a known category', item => CATEGORIES.includes(item.category)],
    [
      'a known market',
      item => ['local', 'mixed', 'global'].includes(item.market),
    ],
    [
      'a known unit or none',
      item => !item.unit || PRICE_UNITS.includes(item.unit),
    ],
    ['a bundled illustration', item => item.illustration in ILLUSTRATIONS],
    ['prices in USD', item => item.priceCurrency === 'USD'],
    [
      'positive, ascending prices',
      item =>
        item.lowPrice > 0 &&
        item.lowPrice < item.medianPrice &&
        item.medianPrice < item.highPrice,
    ],
  ])('gives every item %s', (_, isValid) => {
    expect(listInvalidIds(isValid)).toEqual([]);
  });
});

describe('findCatalogItem', () => {
  it('returns the item with the id', () => {
    expect(findCatalogItem('haircut').names.de).toBe('Haarschnitt');
  });

  it('returns undefined for an unknown id', () => {
    expect(findCatalogItem('unknown')).toBeUndefined();
  });
});

describe('findCatalogItemByLabel', () => {
  it('returns the item of a model label', () => {
    expect(findCatalogItemByLabel('headphones').names.en).toBe('Headphones');
  });

  it.each(['background', 'haircut'])(
    'returns undefined for %s, which is not a product label',
    label => {
      expect(findCatalogItemByLabel(label)).toBeUndefined();
    },
  );
});
