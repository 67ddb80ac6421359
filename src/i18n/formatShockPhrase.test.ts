import { SHOCK_PHRASES } from '../data/shockPhraseItems';
import { LANGUAGES } from '../domain/Language';
import { calculateHourlyRate } from '../domain/profile/calculateHourlyRate';
import { createFormatter } from './createFormatter';
import { formatShockPhrase } from './formatShockPhrase';

const FULL_TIME = { weeklyHours: 40, hoursPerDay: 8 };
const SCHEDULES = [
  FULL_TIME,
  { weeklyHours: 1, hoursPerDay: 1 },
  { weeklyHours: 80, hoursPerDay: 1 },
  { weeklyHours: 80, hoursPerDay: 16 },
];

function createEntry(phraseId, minutes, schedule = FULL_TIME) {
  const profileSnapshot = { ...schedule, currency: 'EUR', monthlySalary: 3000 };
  const priceInProfileCurrency =
    (calculateHourlyRate(profileSnapshot) * minutes) / 60;
  return { phraseId, minutes, priceInProfileCurrency, profileSnapshot };
}

function formatRangeBoundaries(language) {
  const formatter = createFormatter(language, '');
  return SHOCK_PHRASES.flatMap(({ id, minMinutes, maxMinutes }) =>
    SCHEDULES.flatMap(schedule => [
      createEntry(id, minMinutes, schedule),
      createEntry(id, maxMinutes, schedule),
    ]),
  ).map(entry => formatShockPhrase(entry, formatter));
}

describe('formatShockPhrase', () => {
  const english = createFormatter('en', 'GB');

  it.each([
    ['en', 'On a step counter, this price would read 4,500.'],
    ['de', 'Auf dem Schrittzähler stünde bei diesem Preis: 4.500.'],
    ['ja', 'この値段を歩数計で表すと、4,500歩です。'],
  ])('formats the same entry in %s', (language, expected) => {
    const entry = createEntry('walking-steps', 45);

    expect(formatShockPhrase(entry, createFormatter(language, ''))).toBe(
      expected,
    );
  });

  it.each([
    [8, 'The price tag, translated into your time: 6 hours.'],
    [4, 'The price tag, translated into your time: 1.5 workdays.'],
  ])(
    'uses the saved hoursPerDay of %d for the work time',
    (hoursPerDay, expected) => {
      const entry = createEntry('price-tag-translated', 360, {
        weeklyHours: 20,
        hoursPerDay,
      });

      expect(formatShockPhrase(entry, english)).toBe(expected);
    },
  );

  it('uses the saved salary for the share of monthly pay', () => {
    expect(formatShockPhrase(createEntry('pay-reserved', 520), english)).toBe(
      'This puts a “Reserved” sign on 5% of a month’s pay.',
    );
  });

  it('uses the saved salary for the number of paydays', () => {
    expect(
      formatShockPhrase(createEntry('paydays-wave-past', 124_800), english),
    ).toBe('Some 12 monthly paydays would wave at you on their way past.');
  });

  it.each([
    [4, '4 أيام.'],
    [11, '11 يومًا.'],
    [100, '100 يوم.'],
    [103, '103 أيام.'],
  ])('inflects the Arabic noun after %d', (dayCount, expected) => {
    const entry = createEntry('ten-minutes-a-day', dayCount * 10);

    expect(formatShockPhrase(entry, createFormatter('ar', 'MA'))).toContain(
      expected,
    );
  });

  it('falls back to a phrase in range for an unknown phraseId', () => {
    expect(formatShockPhrase(createEntry('unknown', 1e20), english)).toBe(
      'Scheherazade would run out of stories: 1,001 days and nights won’t do.',
    );
  });

  describe.each(LANGUAGES)('at every range boundary in %s', language => {
    const texts = [...new Set(formatRangeBoundaries(language))];

    it('resolves every placeholder', () => {
      expect(texts.filter(text => /[{}]|undefined|NaN/.test(text))).toEqual([]);
    });

    it('stays within the length limit', () => {
      const maxLength = language === 'ja' ? 40 : 85;

      expect(texts.filter(text => text.length > maxLength)).toEqual([]);
    });
  });
});
