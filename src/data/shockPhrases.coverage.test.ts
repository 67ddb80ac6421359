import fc from 'fast-check';
import { appendRecentPhraseId } from '../domain/phrases/appendRecentPhraseId';
import { filterCandidatePhrases } from '../domain/phrases/filterCandidatePhrases';
import { selectPhraseId } from '../domain/phrases/selectPhraseId';
import { SHOCK_PHRASES } from './shockPhraseItems';

const OPEN_ENDED_MINUTES = 1e100;

// The candidates change only at a range boundary, so these samples represent every duration.
const SAMPLE_MINUTES = SHOCK_PHRASES.flatMap(phrase => [
  phrase.minMinutes,
  phrase.maxMinutes,
])
  .flatMap(boundary => [boundary * 0.999999, boundary, boundary * 1.000001])
  .filter(minutes => minutes <= OPEN_ENDED_MINUTES);

function countCandidates(minutes) {
  return filterCandidatePhrases(SHOCK_PHRASES, minutes).length;
}

function selectPhraseIds(conversions) {
  let recentPhraseIds = [];
  return conversions.map(conversion => {
    const phraseId = selectPhraseId({
      ...conversion,
      phrases: SHOCK_PHRASES,
      recentPhraseIds,
    });
    recentPhraseIds = appendRecentPhraseId(recentPhraseIds, phraseId);
    return phraseId;
  });
}

describe('shock phrase coverage', () => {
  it('has at least 200 phrases', () => {
    expect(SHOCK_PHRASES.length).toBeGreaterThanOrEqual(200);
  });

  it('has no duplicate id', () => {
    const ids = SHOCK_PHRASES.map(phrase => phrase.id);

    expect(ids).toEqual([...new Set(ids)]);
  });

  it('has at least 8 candidates for every duration', () => {
    expect(
      SAMPLE_MINUTES.filter(minutes => countCandidates(minutes) < 8),
    ).toEqual([]);
  });

  it('has at least 20 candidates from 5 minutes to 40 hours', () => {
    const everydayMinutes = SAMPLE_MINUTES.filter(
      minutes => minutes >= 5 && minutes <= 2400,
    );

    expect(
      everydayMinutes.filter(minutes => countCandidates(minutes) < 20),
    ).toEqual([]);
  });

  it('never repeats one of the last 5 phrases across similar durations', () => {
    const steps = fc.array(
      fc.record({
        factor: fc.constantFrom(0.25, 0.5, 1),
        randomValue: fc.nat(999).map(value => value / 1000),
      }),
      { minLength: 80, maxLength: 80 },
    );

    fc.assert(
      fc.property(
        fc.constantFrom(...SAMPLE_MINUTES),
        steps,
        (baseMinutes, sequence) => {
          const ids = selectPhraseIds(
            sequence.map(({ factor, randomValue }) => ({
              minutes: baseMinutes * factor,
              randomValue,
            })),
          );

          const repeatedIds = ids.filter((id, index) =>
            ids.slice(0, index).slice(-5).includes(id),
          );
          expect(repeatedIds).toEqual([]);
        },
      ),
      { seed: 4, numRuns: 300 },
    );
  });

  it('cycles through every candidate of one duration before it repeats', () => {
    const candidateCount = countCandidates(520);

    const ids = selectPhraseIds(
      Array(2 * candidateCount).fill({ minutes: 520, randomValue: 0.5 }),
    );

    expect(new Set(ids.slice(0, candidateCount)).size).toBe(candidateCount);
    expect(new Set(ids.slice(candidateCount)).size).toBe(candidateCount);
  });

  it('shows over 110 phrases in 150 conversions from 5 minutes to 40 hours', () => {
    const conversions = Array.from({ length: 150 }, (_, index) => ({
      // 67 is coprime to 150, so this shuffles 150 logarithmically spaced durations.
      minutes: 5 * 480 ** (((index * 67) % 150) / 149),
      randomValue: 0.5,
    }));

    expect(new Set(selectPhraseIds(conversions)).size).toBeGreaterThan(110);
  });
});
