import { createCalculation } from '../../../dev/fixtures/createCalculation';
import { applyDecision } from './applyDecision';

const NOW = new Date('2027-01-09T08:41:00.000Z');
const DEFERRED_CALCULATION = createCalculation({
  price: 150,
  createdAt: '2027-01-02T08:00:00.000Z',
  decision: 'deferred',
  deferredUntil: '2027-01-05',
});

it.each(['purchased', 'skipped'] as const)(
  'dates the decision %s and ends the wait',
  decision => {
    expect(applyDecision(DEFERRED_CALCULATION, { decision }, NOW)).toEqual({
      ...DEFERRED_CALCULATION,
      decision,
      decidedAt: '2027-01-09T08:41:00.000Z',
      deferredUntil: undefined,
    });
  },
);

it('clears both dates when the decision is undone', () => {
  expect(
    applyDecision(DEFERRED_CALCULATION, { decision: 'undecided' }, NOW),
  ).toMatchObject({
    decision: 'undecided',
    decidedAt: undefined,
    deferredUntil: undefined,
  });
});

it.each([
  ['2027-01-09T00:10', 1, '2027-01-10'],
  ['2027-01-09T23:50', 3, '2027-01-12'],
  ['2027-03-27T23:30', 1, '2027-03-28'],
  ['2027-12-15T12:00', 30, '2028-01-14'],
])(
  'ends a wait from local time %s of %d days on %s',
  (localTime, waitDayCount, expected) => {
    const { deferredUntil } = applyDecision(
      DEFERRED_CALCULATION,
      { decision: 'deferred', waitDayCount },
      new Date(localTime),
    );

    expect(deferredUntil).toBe(expected);
  },
);
