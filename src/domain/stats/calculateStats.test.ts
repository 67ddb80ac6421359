import { createEntry } from '../../../test/support/createEntry';
import { setTimeZone } from '../../../test/support/setTimeZone';
import { calculateStats } from './calculateStats';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;
/** A Saturday. */
const TODAY = '2027-01-09';
const THIS_MORNING = '2027-01-09T08:00';

describe('calculateStats', () => {
  it.each([
    ['manual', 'undecided', 60],
    ['manual', 'purchased', 60],
    ['scan', 'undecided', 60],
    ['manual', 'skipped', 0],
    ['scan', 'deferred', 0],
    ['challenge', 'undecided', 0],
  ] as const)(
    'counts a %s entry that is %s as %d minutes',
    (source, decision, expectedMinutes) => {
      const entries = [
        createEntry(THIS_MORNING, { minutes: 60, source, decision }),
      ];

      expect(calculateStats(entries, TODAY, MONDAY).currentWeek.minutes).toBe(
        expectedMinutes,
      );
    },
  );

  it('splits a total into its bought and undecided parts', () => {
    const entries = [
      createEntry(THIS_MORNING, { minutes: 90, decision: 'purchased' }),
      createEntry(THIS_MORNING, { minutes: 30 }),
    ];

    expect(calculateStats(entries, TODAY, MONDAY).currentMonth).toMatchObject({
      minutes: 120,
      purchasedMinutes: 90,
      undecidedMinutes: 30,
    });
  });

  it('counts an old entry on the date of its purchase', () => {
    const entries = [
      createEntry('2025-03-01T12:00', {
        minutes: 60,
        decision: 'purchased',
        decidedAt: THIS_MORNING,
      }),
    ];

    expect(calculateStats(entries, TODAY, MONDAY).currentWeek.minutes).toBe(60);
  });

  it('counts one payment of a recurring price', () => {
    const entries = [
      createEntry('2027-01-01T08:00', { minutes: 12, recurrence: 'daily' }),
    ];

    expect(calculateStats(entries, TODAY, MONDAY).currentMonth.minutes).toBe(
      12,
    );
  });

  it.each([
    [MONDAY, '2027-01-04'],
    [SUNDAY, '2027-01-03'],
    [SATURDAY, '2027-01-09'],
  ])(
    'starts the week of firstWeekday %d on %s',
    (firstWeekday, expectedDate) => {
      expect(
        calculateStats([], TODAY, firstWeekday).currentWeek.firstDate,
      ).toBe(expectedDate);
    },
  );

  it('compares with last week only up to the same weekday', () => {
    const entries = [
      createEntry('2027-01-03T00:00', { minutes: 1000 }),
      createEntry('2027-01-02T23:59', { minutes: 100 }),
      createEntry('2026-12-28T00:00', { minutes: 10 }),
      createEntry('2026-12-27T23:59', { minutes: 1 }),
    ];

    expect(
      calculateStats(entries, TODAY, MONDAY).previousWeekToDateMinutes,
    ).toBe(110);
  });

  it.each(['Pacific/Auckland', 'Europe/Berlin', 'America/Los_Angeles'])(
    'starts the month at local midnight in %s',
    timeZone => {
      setTimeZone(timeZone);
      const entries = [
        createEntry('2027-01-01T00:00', { minutes: 10 }),
        createEntry('2026-12-31T23:59', { minutes: 1 }),
      ];

      expect(calculateStats(entries, TODAY, MONDAY).currentMonth.minutes).toBe(
        10,
      );
    },
  );

  it.each([
    ['starts', '2027-03-28', '2027-03-29'],
    ['ends', '2027-10-31', '2027-11-01'],
  ])(
    'ends the week at midnight when daylight saving %s',
    (_, sunday, monday) => {
      const entries = [
        createEntry(`${monday}T00:00`, { minutes: 10 }),
        createEntry(`${sunday}T23:59`, { minutes: 1 }),
      ];

      const { weeks } = calculateStats(entries, monday, MONDAY);

      expect(weeks.slice(-2).map(({ minutes }) => minutes)).toEqual([1, 10]);
    },
  );

  it('lists twelve weeks, oldest first', () => {
    const entries = [
      createEntry(THIS_MORNING, { minutes: 3 }),
      createEntry('2026-10-19T00:00', { minutes: 2 }),
      createEntry('2026-10-18T23:59', { minutes: 1 }),
    ];

    const { weeks } = calculateStats(entries, TODAY, MONDAY);

    expect(weeks.map(({ minutes }) => minutes)).toEqual([
      2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 3,
    ]);
  });

  it('averages over entries and not over weeks', () => {
    const entries = [
      createEntry(THIS_MORNING, { minutes: 10 }),
      createEntry(THIS_MORNING, { minutes: 20 }),
      createEntry('2026-12-01T08:00', { minutes: 90 }),
    ];

    expect(calculateStats(entries, TODAY, MONDAY).allWeeks.averageMinutes).toBe(
      40,
    );
  });

  it('returns an average of 0 without entries', () => {
    expect(calculateStats([], TODAY, MONDAY).allWeeks.averageMinutes).toBe(0);
  });

  it('chooses the top category by work time and not by entry count', () => {
    const entries = [
      createEntry(THIS_MORNING, { minutes: 10, category: 'food' }),
      createEntry(THIS_MORNING, { minutes: 10, category: 'food' }),
      createEntry(THIS_MORNING, { minutes: 30, category: 'tech' }),
    ];

    expect(calculateStats(entries, TODAY, MONDAY).topCategory).toBe('tech');
  });

  it('ignores entries without a category for the top category', () => {
    const entries = [
      createEntry(THIS_MORNING, { minutes: 500 }),
      createEntry(THIS_MORNING, { minutes: 10, category: 'food' }),
    ];

    expect(calculateStats(entries, TODAY, MONDAY).topCategory).toBe('food');
  });
});
