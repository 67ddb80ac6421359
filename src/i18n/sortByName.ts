import type { Language } from '../domain/Language';

export function sortByName(
  codes: string[],
  language: Language,
  getName: (code: string, language: Language) => string,
): string[] {
  const collator = new Intl.Collator(language);
  return [...codes].sort((first, second) =>
    collator.compare(getName(first, language), getName(second, language)),
  );
}
