import type { Language, LocalizedText } from '../Language';

/** A string is a brand name, which is the same in every language. */
export type ChallengeName = string | LocalizedText;

export function getChallengeName(
  { name }: { name: ChallengeName },
  language: Language,
): string {
  return typeof name === 'string' ? name : name[language];
}
