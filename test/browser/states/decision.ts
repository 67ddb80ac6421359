import type { Locator } from '@playwright/test';
import { clickButton } from '../support/clickButton';
import { convertPrice } from '../support/convertPrice';
import type { ScreenState, StepContext } from '../support/ScreenState';

function scrollToCenter(locator: Locator): Promise<void> {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

async function pressDecision(
  { page, t }: StepContext,
  button: 'skip' | 'wait' | 'buy',
): Promise<void> {
  await page
    .getByRole('button', { name: t(`decision.${button}`), exact: true })
    .click();
  await page.getByTestId('decision-outcome').waitFor();
}

async function decidePrice(
  context: StepContext,
  button: 'skip' | 'wait' | 'buy',
  price = '150',
): Promise<void> {
  await convertPrice(context.page, price);
  await pressDecision(context, button);
}

async function addSkipToGoal(
  context: StepContext,
  price?: string,
): Promise<void> {
  const { page, t } = context;
  await decidePrice(context, 'skip', price);
  await clickButton(page, t('savings.contribution.add'));
  await page
    .getByRole('button', { name: t('savings.contribution.edit'), exact: true })
    .waitFor();
}

async function typeUseCount(
  { page, t }: StepContext,
  price: string,
  countText: string,
): Promise<void> {
  await convertPrice(page, price);
  await clickButton(page, t('decision.uses.title'));
  await page
    .getByRole('textbox', { name: t('decision.uses.label') })
    .fill(countText);
}

export const STATES: ScreenState[] = [
  {
    name: 'skipped-without-goal',
    runSteps: context => decidePrice(context, 'skip'),
  },
  {
    name: 'skipped',
    parameters: { fixture: 'active' },
    runSteps: context => decidePrice(context, 'skip'),
  },
  {
    name: 'skipped-extreme',
    parameters: { fixture: 'extreme' },
    runSteps: context => decidePrice(context, 'skip', '1000000000000'),
  },
  {
    name: 'contribution-form',
    parameters: { fixture: 'active' },
    async runSteps(context) {
      await decidePrice(context, 'skip');
      await clickButton(context.page, context.t('savings.contribution.edit'));
      await context.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'contribution-added',
    parameters: { fixture: 'active' },
    runSteps: context => addSkipToGoal(context),
  },
  {
    name: 'goal-completed',
    parameters: { fixture: 'active' },
    runSteps: context => addSkipToGoal(context, '900'),
  },
  {
    name: 'contribution-retained',
    parameters: { fixture: 'active' },
    async runSteps(context) {
      await addSkipToGoal(context);
      await pressDecision(context, 'buy');
    },
  },
  { name: 'deferred', runSteps: context => decidePrice(context, 'wait') },
  {
    name: 'wait-ended',
    parameters: { fixture: 'active' },
    async runSteps({ page, t }) {
      await clickButton(page, t('decision.due.waited', { count: 3 }));
      await scrollToCenter(page.getByTestId('decision-outcome'));
    },
  },
  {
    name: 'use-count-form',
    runSteps: context => typeUseCount(context, '150', '60'),
  },
  {
    name: 'perspective-extreme',
    parameters: { fixture: 'extreme' },
    async runSteps(context) {
      const { page, t } = context;
      await typeUseCount(context, '1000000000000', '1000000');
      await clickButton(page.getByRole('dialog'), t('common.save'));
      await clickButton(page, t('pickers.recurrence.title'));
      await page
        .getByRole('radio', { name: t('pickers.recurrence.daily') })
        .click();
      await scrollToCenter(
        page.getByRole('button', { name: t('pickers.recurrence.daily') }),
      );
    },
  },
  {
    name: 'home-skipped',
    parameters: { fixture: 'active' },
    runSteps: context => pressDecision(context, 'skip'),
  },
  {
    name: 'home-purchased',
    parameters: { fixture: 'active' },
    runSteps: context => pressDecision(context, 'buy'),
  },
];
