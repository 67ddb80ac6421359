/**
 * Returns `recentPhraseIds`, oldest first, with `phraseId` moved to the end.
 * Each id occurs once, so the number of bundled phrases bounds the length.
 */
export function appendRecentPhraseId(
  recentPhraseIds: readonly string[],
  phraseId: string,
): string[] {
  return [...recentPhraseIds.filter(id => id !== phraseId), phraseId];
}
