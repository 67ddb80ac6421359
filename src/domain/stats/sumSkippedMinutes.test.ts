import { createEntry } from '../../../test/support/createEntry';
import { sumSkippedMinutes } from './sumSkippedMinutes';
import { getMonthRange } from './TimeRange';

const ENTRIES = [
  createEntry('2027-01-05T08:00', { minutes: 1, decision: 'purchased' }),
  createEntry('2026-12-30T08:00', {
    minutes: 10,
    decision: 'skipped',
    decidedAt: '2027-01-31T23:59',
  }),
  createEntry('2026-12-29T08:00', { minutes: 100, decision: 'skipped' }),
];

describe('sumSkippedMinutes', () => {
  it('sums every skipped entry without a range', () => {
    expect(sumSkippedMinutes(ENTRIES)).toBe(110);
  });

  it('counts an entry in the month of its decision', () => {
    expect(sumSkippedMinutes(ENTRIES, getMonthRange('2027-01-31'))).toBe(10);
  });
});
