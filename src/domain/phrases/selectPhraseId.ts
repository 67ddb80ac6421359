import {
  filterCandidatePhrases,
  type PhraseRange,
} from './filterCandidatePhrases';

interface PhraseSelection {
  phrases: readonly PhraseRange[];
  minutes: number;
  /** Oldest first, without duplicates, as `appendRecentPhraseId` returns them. */
  recentPhraseIds: readonly string[];
  /** In [0, 1). */
  randomValue: number;
}

/**
 * Returns a random unseen candidate for `minutes`, or the least recently seen
 * one when none is unseen. A phrase repeats only after every other candidate.
 */
export function selectPhraseId({
  phrases,
  minutes,
  recentPhraseIds,
  randomValue,
}: PhraseSelection): string {
  const candidateIds = filterCandidatePhrases(phrases, minutes).map(
    phrase => phrase.id,
  );
  const unseenIds = candidateIds.filter(id => !recentPhraseIds.includes(id));
  const phraseId =
    unseenIds.length > 0
      ? unseenIds[Math.floor(randomValue * unseenIds.length)]
      : recentPhraseIds.find(id => candidateIds.includes(id));

  if (phraseId === undefined) {
    throw new RangeError(
      `No phrase for minutes=${minutes}, randomValue=${randomValue}`,
    );
  }
  return phraseId;
}
