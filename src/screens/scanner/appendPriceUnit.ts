import type { TFunction } from 'i18next';
import type { PriceUnit } from '../../data/catalogItems';

/** Returns "€2.50 · per kg", or `text` alone without a `unit`. */
export function appendPriceUnit(
  t: TFunction,
  text: string,
  unit: PriceUnit | undefined,
): string {
  return unit ? `${text} · ${t(`scanner.units.${unit}`)}` : text;
}
