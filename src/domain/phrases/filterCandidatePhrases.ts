import type { ShockPhrase } from './ShockPhrase';

export type PhraseRange = Pick<ShockPhrase, 'id' | 'minMinutes' | 'maxMinutes'>;

/** Returns the `phrases` whose range contains `minutes`. */
export function filterCandidatePhrases<Phrase extends PhraseRange>(
  phrases: readonly Phrase[],
  minutes: number,
): Phrase[] {
  return phrases.filter(
    phrase => phrase.minMinutes <= minutes && minutes <= phrase.maxMinutes,
  );
}
