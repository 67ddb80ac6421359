import type { Category } from '../domain/Category';
import type { Market } from '../domain/estimate/adjustToPriceLevel';
import type { Language, LocalizedText } from '../domain/Language';
import type { IllustrationName } from '../ui/illustrations';
import productCatalog from './productCatalog.json';

export const PRICE_UNITS = [
  'perKg',
  'perLitre',
  'perPiece',
  'perPack',
  'perBottle',
  'perPerson',
  'perHour',
  'perDay',
  'perNight',
  'perMonth',
] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export interface ProductCatalogItem {
  /** Stored in history entries, so a released id is never removed or reused. */
  id: string;
  /** The model class, equal to `id`. Absent if the model cannot recognise the item. */
  label?: string;
  category: Category;
  market: Market;
  illustration: IllustrationName;
  names: LocalizedText;
  /** Further search terms, which are never displayed. */
  synonyms?: Partial<Record<Language, string[]>>;
  unit?: PriceUnit;
  /** The three prices are those of a new item in the United States. */
  lowPrice: number;
  medianPrice: number;
  highPrice: number;
  priceCurrency: string;
}

/** A JSON import has no literal types, so the tests check the union fields. */
export const CATALOG_ITEMS = productCatalog as readonly ProductCatalogItem[];

const ITEMS_BY_ID = new Map(CATALOG_ITEMS.map(item => [item.id, item]));

export function findCatalogItem(id: string): ProductCatalogItem | undefined {
  return ITEMS_BY_ID.get(id);
}

export function findCatalogItemByLabel(
  label: string,
): ProductCatalogItem | undefined {
  return CATALOG_ITEMS.find(item => item.label === label);
}
