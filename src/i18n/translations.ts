import type { Language } from '../domain/Language';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { pt } from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface TranslationTree {
  [key: string]: string | TranslationTree;
}

export const TRANSLATIONS: Record<Language, TranslationTree> = {
  en,
  fr,
  ar,
  es,
  de,
  it,
  ja,
  pt,
};
