import { clickButton } from '../support/clickButton';
import { openSettingsRow } from '../support/openSettings';
import type { ScreenState, StepContext } from '../support/ScreenState';

async function openPaywall(context: StepContext): Promise<void> {
  const { page, t } = context;
  await openSettingsRow(context, t('premium.status.upgrade'));
  await page.getByRole('heading', { name: t('premium.title') }).waitFor();
}

function getBuyButton({ page, t }: StepContext) {
  return page.getByRole('button', {
    name: t('premium.plans.lifetime.buy', { price: '€14.99' }),
  });
}

function createPurchaseState(
  purchase: 'cancelled' | 'pending' | 'error',
): ScreenState {
  return {
    name: purchase,
    parameters: { purchase },
    async runSteps(context) {
      const { page, t } = context;
      await openPaywall(context);
      await getBuyButton(context).click();
      await page.getByText(t(`premium.outcomes.${purchase}`)).waitFor();
    },
  };
}

async function restoreInSettings(context: StepContext): Promise<void> {
  const { page, t } = context;
  await openSettingsRow(context, t('premium.status.restore'));
  await page.getByText(t('premium.outcomes.purchased')).waitFor();
}

export const STATES: ScreenState[] = [
  {
    name: 'scan-limit',
    parameters: { fixture: 'scanLimit' },
    async runSteps(context) {
      const { page, t } = context;
      await page
        .getByRole('button', { name: t('tabs.scan') })
        .last()
        .click();
      await getBuyButton(context).waitFor();
    },
  },
  {
    name: 'yearly',
    async runSteps(context) {
      const { page, t } = context;
      await openPaywall(context);
      await page
        .getByRole('radio', { name: t('premium.plans.yearly.title') })
        .click();
    },
  },
  {
    name: 'loading',
    parameters: { store: 'unresponsive' },
    runSteps: openPaywall,
  },
  {
    name: 'unreachable',
    parameters: { store: 'unreachable' },
    runSteps: openPaywall,
  },
  {
    name: 'purchasing',
    async runSteps(context) {
      await openPaywall(context);
      await getBuyButton(context).waitFor();
      await context.page.evaluate(() => {
        window.fakes.billing.connection = 'unresponsive';
      });
      await getBuyButton(context).click();
    },
  },
  createPurchaseState('pending'),
  {
    name: 'pending-reopened',
    parameters: { purchase: 'pending' },
    async runSteps(context) {
      const { page, t } = context;
      await openPaywall(context);
      await getBuyButton(context).click();
      await page.getByText(t('premium.outcomes.pending')).waitFor();
      await clickButton(page, t('common.close'));
      await clickButton(page, t('premium.status.upgrade'));
      await getBuyButton(context).waitFor();
    },
  },
  createPurchaseState('cancelled'),
  createPurchaseState('error'),
  {
    name: 'nothing-to-restore',
    async runSteps(context) {
      const { page, t } = context;
      await openPaywall(context);
      await page.getByRole('button', { name: t('premium.restore') }).click();
      await page.getByText(t('premium.outcomes.nothingToRestore')).waitFor();
    },
  },
  {
    name: 'success',
    async runSteps(context) {
      const { page, t } = context;
      await openPaywall(context);
      // The state closes itself on a timer, so timers of two seconds or more are dropped.
      await page.evaluate(() => {
        const setBrowserTimeout = window.setTimeout;
        Object.assign(window, {
          setTimeout(callback: () => void, delay = 0) {
            return delay < 2000 ? setBrowserTimeout(callback, delay) : 0;
          },
        });
      });
      await getBuyButton(context).click();
      await page.getByText(t('premium.success.title')).waitFor();
    },
  },
  {
    name: 'long-prices',
    async runSteps(context) {
      await context.page.evaluate(() => {
        for (const product of window.fakes.billing.products) {
          Object.assign(product, {
            displayPrice: 'Rp\u00A01.249.000,00',
            amount: 1_249_000,
            currency: 'IDR',
          });
        }
      });
      await openPaywall(context);
    },
  },
  {
    name: 'settings-lifetime',
    parameters: { fixture: 'premium' },
    runSteps: restoreInSettings,
  },
  {
    name: 'settings-subscriber',
    parameters: { fixture: 'newSubscriber' },
    runSteps: restoreInSettings,
  },
];
