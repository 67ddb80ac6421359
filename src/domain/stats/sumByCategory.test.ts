import { createEntry } from '../../../test/support/createEntry';
import { sumByCategory } from './sumByCategory';

const TIME = '2027-01-09T08:00';

describe('sumByCategory', () => {
  it('returns the largest total first', () => {
    const entries = [
      createEntry(TIME, { minutes: 30, category: 'tech' }),
      createEntry(TIME, { minutes: 20, category: 'food' }),
      createEntry(TIME, { minutes: 20, category: 'food' }),
    ];

    expect(sumByCategory(entries)).toEqual([
      { category: 'food', minutes: 40 },
      { category: 'tech', minutes: 30 },
    ]);
  });

  it('adds entries without a category to other', () => {
    const entries = [
      createEntry(TIME, { minutes: 5 }),
      createEntry(TIME, { minutes: 7, category: 'other' }),
    ];

    expect(sumByCategory(entries)).toEqual([
      { category: 'other', minutes: 12 },
    ]);
  });
});
