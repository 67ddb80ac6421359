import { findShockPhrase, SHOCK_PHRASES } from '../data/shockPhraseItems';
import type { Calculation } from '../domain/calculation/Calculation';
import { calculateSalaryShare } from '../domain/calculation/perspective';
import { calculatePhraseCount } from '../domain/phrases/calculatePhraseCount';
import { filterCandidatePhrases } from '../domain/phrases/filterCandidatePhrases';
import type { Formatter } from './createFormatter';

type PhraseEntry = Pick<
  Calculation,
  'phraseId' | 'minutes' | 'priceInProfileCurrency' | 'profileSnapshot'
>;

/**
 * Returns the entry's phrase in the language of `formatter`. An unknown
 * `phraseId` gets the first phrase whose range contains `minutes`.
 */
export function formatShockPhrase(
  { phraseId, minutes, priceInProfileCurrency, profileSnapshot }: PhraseEntry,
  formatter: Formatter,
): string {
  const phrase =
    findShockPhrase(phraseId) ??
    filterCandidatePhrases(SHOCK_PHRASES, minutes)[0];
  if (!phrase) {
    throw new RangeError(`No phrase for minutes=${minutes}`);
  }

  const { language, t, formatPercent, formatWorkTime } = formatter;
  const pluralTexts = phrase.pluralTexts?.[language];
  const payShare = calculateSalaryShare({
    priceInProfileCurrency,
    profileSnapshot,
  });
  // Phrases are not i18next resources; as default values they get the same plurals and interpolation.
  return t(phrase.id, {
    defaultValue: phrase.texts[language],
    defaultValue_few: pluralTexts?.few,
    defaultValue_many: pluralTexts?.many,
    count: calculatePhraseCount(phrase, { minutes, payShare }),
    payShare: formatPercent(payShare),
    workTime: formatWorkTime(minutes, profileSnapshot),
  });
}
