import { LANGUAGES } from '../domain/Language';
import { SHOCK_PHRASES } from './shockPhraseItems';

const PLACEHOLDERS_BY_COMPARISON = {
  about: [],
  longer: [],
  shorter: [],
  multiple: ['{{count}}'],
  payMonths: ['{{count}}'],
  payShare: ['{{payShare}}'],
  workTime: ['{{workTime}}'],
};

// The work minutes in a month at 1 and at 80 weekly hours.
const MIN_MONTHLY_MINUTES = 260;
const MAX_MONTHLY_MINUTES = 20_800;

// Below 3 a noun is singular or dual; from a million, Romance languages insert a preposition.
const MIN_COUNT = 3;
const MAX_COUNT = 999_000;

function filterByComparison(...comparisons) {
  return SHOCK_PHRASES.filter(phrase =>
    comparisons.includes(phrase.comparison),
  );
}

function listTexts({ texts, pluralTexts = {} }) {
  return [texts, ...Object.values(pluralTexts)].flatMap(Object.values);
}

describe('shock phrase claims', () => {
  it.each(filterByComparison('about'))(
    '$id stays within 15% of its reference',
    phrase => {
      expect(
        phrase.minMinutes / phrase.referenceMinutes,
      ).toBeGreaterThanOrEqual(0.85);
      expect(phrase.maxMinutes / phrase.referenceMinutes).toBeLessThanOrEqual(
        1.15,
      );
    },
  );

  it.each(filterByComparison('longer'))(
    '$id starts above its reference',
    phrase => {
      expect(phrase.minMinutes).toBeGreaterThan(phrase.referenceMinutes);
    },
  );

  it.each(filterByComparison('shorter'))(
    '$id ends below its reference',
    phrase => {
      expect(phrase.maxMinutes).toBeLessThan(phrase.referenceMinutes);
    },
  );

  it.each(filterByComparison('multiple'))(
    '$id counts from 3 to under a million',
    phrase => {
      expect(
        phrase.minMinutes / phrase.referenceMinutes,
      ).toBeGreaterThanOrEqual(MIN_COUNT);
      expect(phrase.maxMinutes / phrase.referenceMinutes).toBeLessThanOrEqual(
        MAX_COUNT,
      );
    },
  );

  it.each(filterByComparison('payMonths'))(
    '$id counts from 3 to under a million for every schedule',
    phrase => {
      expect(phrase.minMinutes / MAX_MONTHLY_MINUTES).toBeGreaterThanOrEqual(
        MIN_COUNT,
      );
      expect(phrase.maxMinutes / MIN_MONTHLY_MINUTES).toBeLessThanOrEqual(
        MAX_COUNT,
      );
    },
  );

  it.each(filterByComparison('payShare'))(
    '$id is at least 0.1% of monthly pay for every schedule',
    phrase => {
      expect(phrase.minMinutes / MAX_MONTHLY_MINUTES).toBeGreaterThanOrEqual(
        0.001,
      );
    },
  );
});

describe('shock phrase texts', () => {
  const allTexts = SHOCK_PHRASES.flatMap(listTexts);

  it.each(LANGUAGES)('has every phrase in %s', language => {
    expect(SHOCK_PHRASES.filter(phrase => !phrase.texts[language])).toEqual([]);
  });

  it.each(SHOCK_PHRASES)(
    '$id has the placeholder of its comparison in every text',
    phrase => {
      for (const text of listTexts(phrase)) {
        expect(text.match(/\{+\w*\}+/g) ?? []).toEqual(
          PLACEHOLDERS_BY_COMPARISON[phrase.comparison],
        );
      }
    },
  );

  it('has an Arabic form for 3 to 10 wherever a noun follows the count', () => {
    // The unit symbols for km, cm and mm do not inflect.
    const countedNounPattern = /\{\{count\}\}\s(?![كسم]م(?!\p{L}))/u;

    const uninflectedPhrases = SHOCK_PHRASES.filter(
      phrase =>
        countedNounPattern.test(phrase.texts.ar) &&
        !phrase.pluralTexts?.ar?.few,
    );

    expect(uninflectedPhrases).toEqual([]);
  });

  it('has no currency sign', () => {
    expect(allTexts.filter(text => /[\p{Sc}円]/u.test(text))).toEqual([]);
  });

  it('has no duplicate text', () => {
    expect(allTexts).toEqual([...new Set(allTexts)]);
  });
});
