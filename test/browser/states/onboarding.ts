import type { ScreenState, StepContext } from '../support/ScreenState';

const parameters = { fixture: 'fresh' } as const;

async function openStep({ page, t }: StepContext, targetStep: number) {
  for (let step = 2; step <= targetStep; step += 1) {
    await page.getByRole('button', { name: t('common.continue') }).click();
    await page
      .getByRole('progressbar', {
        name: t('onboarding.progress', { step, total: 4 }),
      })
      .waitFor();
  }
}

async function searchCountries(context: StepContext, query: string) {
  await openStep(context, 2);
  await context.page.getByRole('searchbox').fill(query);
}

async function enterPay(context: StepContext, pay: string, hours = '40') {
  const { page, t } = context;
  await openStep(context, 4);
  await page
    .getByRole('textbox', { name: t('settings.weeklyHours.title') })
    .fill(hours);
  await page
    .getByRole('textbox', { name: t('settings.pay.labels.month') })
    .fill(pay);
}

function submitPay({ page, t }: StepContext) {
  return page.getByRole('button', { name: t('onboarding.pay.submit') }).click();
}

export const STATES: ScreenState[] = [
  { name: 'language', parameters },
  { name: 'country', parameters, runSteps: context => openStep(context, 2) },
  {
    name: 'country-search',
    parameters,
    runSteps: context => searchCountries(context, 'united'),
  },
  {
    name: 'country-no-match',
    parameters,
    runSteps: context => searchCountries(context, 'zzz'),
  },
  { name: 'contract', parameters, runSteps: context => openStep(context, 3) },
  { name: 'pay-empty', parameters, runSteps: context => openStep(context, 4) },
  { name: 'pay', parameters, runSteps: context => enterPay(context, '3000') },
  {
    name: 'pay-largest',
    parameters,
    runSteps: context => enterPay(context, '1000000000000', '1.25'),
  },
  {
    name: 'pay-invalid',
    parameters,
    async runSteps(context) {
      await enterPay(context, '0', '99');
      await submitPay(context);
      await context.page
        .getByText(context.t('validation.amount.zero'))
        .waitFor();
    },
  },
  {
    name: 'save-failed',
    parameters,
    async runSteps(context) {
      await enterPay(context, '3000');
      await context.page.evaluate(() => {
        window.fakes.storage.outcome = 'writeError';
      });
      await submitPay(context);
      await context.page.getByText(context.t('common.saveFailed')).waitFor();
    },
  },
];
