import { createEntry } from '../../../test/support/createEntry';
import { groupByDay, type DayGroup } from './groupByDay';

const ENTRIES = [
  createEntry('2027-01-09T08:00', { id: 'a', source: 'scan' }),
  createEntry('2027-01-09T00:00', { id: 'b' }),
  createEntry('2027-01-08T23:59', { id: 'c' }),
  createEntry('2026-01-08T12:00', { id: 'd' }),
];

function listIds(dayGroups: DayGroup[]) {
  return dayGroups.map(({ date, calculations }) => [
    date,
    ...calculations.map(({ id }) => id),
  ]);
}

describe('groupByDay', () => {
  it('starts a group at each local midnight', () => {
    const { dayGroups } = groupByDay(ENTRIES, () => true, 30);

    expect(listIds(dayGroups)).toEqual([
      ['2027-01-09', 'a', 'b'],
      ['2027-01-08', 'c'],
      ['2026-01-08', 'd'],
    ]);
  });

  it('omits the days without a match', () => {
    const { dayGroups } = groupByDay(
      ENTRIES,
      ({ source }) => source === 'scan',
      30,
    );

    expect(listIds(dayGroups)).toEqual([['2027-01-09', 'a']]);
  });

  it.each([
    [2, true],
    [3, false],
  ])(
    'returns %d of three days with hasMore %s',
    (maxDayCount, expectedHasMore) => {
      expect(groupByDay(ENTRIES, () => true, maxDayCount).hasMore).toBe(
        expectedHasMore,
      );
    },
  );

  it('stops at the first entry beyond maxDayCount', () => {
    const isMatch = jest.fn(() => true);

    groupByDay(ENTRIES, isMatch, 1);

    expect(isMatch).toHaveBeenCalledTimes(3);
  });
});
