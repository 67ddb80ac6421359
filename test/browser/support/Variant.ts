import type { Language } from '../../../src/domain/Language';

export const PHONES = {
  320: { height: 568, systemBars: 'statusBar' },
  390: { height: 844, systemBars: 'notch' },
  430: { height: 932, systemBars: 'notch' },
};

export interface Variant {
  language: Language;
  theme: 'light' | 'dark';
  width: keyof typeof PHONES;
}

export const DEFAULT_VARIANT: Variant = {
  language: 'en',
  theme: 'light',
  width: 390,
};

export function formatVariant({ language, theme, width }: Variant): string {
  return `${language}-${theme}-${width}`;
}
