import type { Language } from '../domain/Language';
import type { TranslationTree } from './translations';

/**
 * Forms that default to `_other`. CLDR selects "many" for whole millions, where i18next would
 * otherwise show English, and "one" for Portuguese 0, where usage is plural ("0 horas").
 */
const FALLBACK_SUFFIXES: Partial<Record<Language, string[]>> = {
  fr: ['_many'],
  es: ['_many'],
  it: ['_many'],
  pt: ['_many', '_zero'],
};

export function addPluralFallbacks(
  tree: TranslationTree,
  language: Language,
): TranslationTree {
  const result = { ...tree };
  for (const [key, value] of Object.entries(tree)) {
    if (typeof value !== 'string') {
      result[key] = addPluralFallbacks(value, language);
    } else if (key.endsWith('_other')) {
      for (const suffix of FALLBACK_SUFFIXES[language] ?? []) {
        result[key.replace(/_other$/, suffix)] ??= value;
      }
    }
  }
  return result;
}
