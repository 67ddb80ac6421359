import type { ShockPhrase } from './ShockPhrase';

export type PhraseRange = Pick<ShockPhrase, 'id' | 'minMinutes' | 'maxMinutes'>;

/** Returns the `phrases` whose range contains `minutes`. */
export function filterCandidatePhrases(
  phrases: readonly PhraseRange[],
  minutes: number,
): PhraseRange[] {
  return phrases.filter(
    phrase => phrase.minMinutes <= minutes && minutes <= phrase.maxMinutes,
  );
}
