import type { ShockPhrase } from '../domain/phrases/ShockPhrase';
import shockPhrases from './shockPhrases.json';

// A JSON import widens `comparison` to `string`; the data tests check its values.
export const SHOCK_PHRASES = shockPhrases as readonly ShockPhrase[];

export function findShockPhrase(id: string): ShockPhrase | undefined {
  return SHOCK_PHRASES.find(phrase => phrase.id === id);
}
