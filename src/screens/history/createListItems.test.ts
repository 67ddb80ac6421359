import { createEntry } from '../../../test/support/createEntry';
import { groupByDay } from '../../domain/history/groupByDay';
import { createListItems } from './createListItems';

describe('createListItems', () => {
  it.each([
    [4, 5],
    [5, 0],
    [0, -1],
  ])(
    'gives the ad of a day with %d entries the index %d',
    (entryCount, expectedIndex) => {
      const entries = Array.from({ length: entryCount }, () =>
        createEntry('2027-01-09T08:00'),
      );
      const { dayGroups } = groupByDay(entries, () => true, 1);

      expect(
        createListItems(dayGroups, true).findIndex(({ type }) => type === 'ad'),
      ).toBe(expectedIndex);
    },
  );
});
