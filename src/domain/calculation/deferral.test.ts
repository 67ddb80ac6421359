import { createCalculation } from '../../../dev/fixtures/createCalculation';
import { createProfile } from '../../../dev/fixtures/createProfile';
import {
  countWaitDays,
  getDefaultWaitDayCount,
  isDecisionDue,
  listDeferredCalculations,
} from './deferral';

const createdAt = '2027-01-09T08:00:00.000Z';

function createDeferred(deferredUntil: string, decidedAt = createdAt) {
  return {
    ...createCalculation({ price: 150, createdAt, decision: 'deferred' }),
    decidedAt,
    deferredUntil,
  };
}

describe('getDefaultWaitDayCount', () => {
  it.each([
    [0.1, 1],
    [479, 1],
    [480, 3],
    [2399, 3],
    [2400, 7],
    [10_399, 7],
    [10_400, 30],
    [1e12, 30],
  ])(
    'gives %d minutes of a 40-hour week a wait of %d days',
    (minutes, expected) => {
      expect(
        getDefaultWaitDayCount(
          createCalculation({ price: 1, createdAt, minutes }),
        ),
      ).toBe(expected);
    },
  );

  it('uses the workday of the entry', () => {
    const profileSnapshot = createProfile({ weeklyHours: 20, hoursPerDay: 4 });

    expect(
      getDefaultWaitDayCount(
        createCalculation({
          price: 1,
          createdAt,
          minutes: 300,
          profileSnapshot,
        }),
      ),
    ).toBe(3);
  });
});

describe('countWaitDays', () => {
  it('starts on the local date of the decision', () => {
    const calculation = createDeferred(
      '2027-01-13',
      '2027-01-09T23:30:00.000Z',
    );

    expect(countWaitDays(calculation, '2027-01-13')).toBe(3);
  });
});

describe('isDecisionDue', () => {
  it.each([
    ['2027-01-11', false],
    ['2027-01-12', true],
    ['2027-02-01', true],
  ])('on %s returns %s for a wait until 2027-01-12', (today, expected) => {
    expect(isDecisionDue(createDeferred('2027-01-12'), today)).toBe(expected);
  });
});

describe('listDeferredCalculations', () => {
  it('orders entries by the end of their wait', () => {
    const calculations = ['2027-02-08', '2027-01-10', '2027-01-16'].map(date =>
      createDeferred(date),
    );

    expect(
      listDeferredCalculations(calculations).map(
        ({ deferredUntil }) => deferredUntil,
      ),
    ).toEqual(['2027-01-10', '2027-01-16', '2027-02-08']);
  });

  it.each(['undecided', 'purchased', 'skipped'] as const)(
    'omits an entry that is %s',
    decision => {
      expect(
        listDeferredCalculations([
          createCalculation({ price: 150, createdAt, decision }),
        ]),
      ).toEqual([]);
    },
  );
});
