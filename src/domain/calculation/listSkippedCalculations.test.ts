import { createCalculation } from '../../../dev/fixtures/createCalculation';
import { listSkippedCalculations } from './listSkippedCalculations';

const FIELDS = { price: 150, createdAt: '2027-01-05T08:00:00.000Z' };

it('orders entries by the time of the skip, not of the conversion', () => {
  const calculations = [
    createCalculation({ ...FIELDS, id: 'newer', decision: 'skipped' }),
    createCalculation({
      ...FIELDS,
      id: 'older',
      decision: 'skipped',
      createdAt: '2027-01-01T08:00:00.000Z',
      decidedAt: '2027-01-08T08:00:00.000Z',
    }),
  ];

  expect(listSkippedCalculations(calculations).map(({ id }) => id)).toEqual([
    'older',
    'newer',
  ]);
});

it.each(['undecided', 'purchased', 'deferred'] as const)(
  'omits an entry that is %s',
  decision => {
    expect(
      listSkippedCalculations([createCalculation({ ...FIELDS, decision })]),
    ).toEqual([]);
  },
);
