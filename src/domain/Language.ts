export const LANGUAGES = [
  'en',
  'fr',
  'ar',
  'es',
  'de',
  'it',
  'ja',
  'pt',
] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;
