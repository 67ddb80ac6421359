import { SHOCK_PHRASES } from '../data/shockPhraseItems';
import { appendRecentPhraseId } from '../domain/phrases/appendRecentPhraseId';
import { selectPhraseId } from '../domain/phrases/selectPhraseId';
import type { Progress } from '../domain/Progress';

/** Selects a phrase for `minutes`, and returns `progress` with that phrase marked as shown. */
export function selectNextPhrase(
  minutes: number,
  progress: Progress,
): { phraseId: string; progress: Progress } {
  const { recentPhraseIds } = progress;
  const phraseId = selectPhraseId({
    phrases: SHOCK_PHRASES,
    minutes,
    recentPhraseIds,
    randomValue: Math.random(),
  });
  return { phraseId, progress: markPhraseShown(progress, phraseId) };
}

export function markPhraseShown(
  progress: Progress,
  phraseId: string,
): Progress {
  return {
    ...progress,
    recentPhraseIds: appendRecentPhraseId(progress.recentPhraseIds, phraseId),
  };
}
