import { createProfile } from '../../dev/fixtures/createProfile';
import { getDailyChallengeItem } from '../../src/data/challengeItems';
import { convertBundledPrice } from '../../src/data/rateSnapshot';
import { toLocalDate } from '../../src/domain/dates/LocalDate';
import { createCrashReport } from '../../src/services/crash/createCrashReport';

function getNewestId(store): string {
  return store.getState().calculations[0]?.id;
}

/** One valid call of each store action that writes, for the `active` fixture. */
export const STORE_OPERATIONS = {
  createProfile: store =>
    store.actions.createProfile(createProfile({ monthlySalary: 2500 })),
  updateProfile: store =>
    store.actions.updateProfile({ payAmount: 22.5, payPeriod: 'hour' }),
  changeCurrency: store =>
    store.actions.updateProfile(
      { currency: 'JPY', payAmount: 480_000 },
      { targetAmount: 190_000, savedAmount: 65_000, minorUnits: 0 },
    ),
  setAppearance: store => store.actions.setAppearance('dark'),
  addCalculation: store =>
    store.actions.addCalculation({
      source: 'manual',
      price: 150,
      currency: 'EUR',
    }),
  addForeignCalculation: store =>
    store.actions.addCalculation({
      source: 'manual',
      price: 0.01,
      currency: 'VND',
    }),
  updateCalculation: store =>
    store.actions.updateCalculation(getNewestId(store), {
      label: 'a\n"b",',
      recurrence: 'weekly',
    }),
  decideCalculation: store =>
    store.actions.decideCalculation(getNewestId(store), {
      decision: 'deferred',
      waitDayCount: 3,
    }),
  restoreDecision: store =>
    store.actions.restoreDecision({
      ...store.getState().calculations[0],
      decision: 'deferred',
      deferredUntil: '2027-01-12',
    }),
  replacePhrase: store => store.actions.replacePhrase(getNewestId(store)),
  deleteCalculation: store =>
    store.actions.deleteCalculation(getNewestId(store)),
  clearCalculations: store => store.actions.clearCalculations(),
  createGoal: store =>
    store.actions.createGoal({ kind: 'debt', name: 'Loan', targetAmount: 900 }),
  updateGoal: store =>
    store.actions.updateGoal({
      kind: 'saving',
      name: 'Bike',
      targetAmount: 700,
    }),
  completeGoal: store => store.actions.completeGoal(),
  reopenGoal: store => store.actions.reopenGoal(),
  removeGoal: store => store.actions.removeGoal(),
  addGoalContribution: store =>
    store.actions.addGoalContribution({ amount: 40 }),
  removeGoalContribution: store =>
    store.actions.removeGoalContribution(
      store.getState().savingsGoal?.contributions[0]?.id,
    ),
  recordScan: store => store.actions.recordScan(),
  answerChallenge(store, { clock }) {
    const date = toLocalDate(clock.getCurrentTime());
    const item = getDailyChallengeItem(date);
    const convertedPrice = convertBundledPrice(
      { amount: item.price, currency: item.currency },
      'EUR',
      null,
    );
    return store.actions.answerChallenge({
      date,
      item,
      convertedPrice,
      guessMinutes: 60,
      answer: 'more',
    });
  },
  setCrashReportingEnabled: store =>
    store.actions.setCrashReportingEnabled(false),
  storeCrashReport: store =>
    store.actions.storeCrashReport(createCrashReport(new TypeError())),
  deleteAllData: store => store.actions.deleteAllData(),
};

/** The actions that do not always write one batch and reject when it fails. */
export const OTHER_ACTION_NAMES = [
  'buyPremium',
  'dismissDamageNotice',
  'hydrate',
  'refreshRates',
  'refreshRatesIfDue',
  'resetUnreadableData',
  'restorePurchases',
  'saveEntitlement',
  'sendCrashReport',
  'setDraftLocale',
  'takePendingCrashReport',
  'verifyEntitlement',
];
