import { clickButton } from '../support/clickButton';
import type { ScreenState, StepContext } from '../support/ScreenState';

async function openSavings({ page, t }: StepContext): Promise<void> {
  await page
    .getByText(t('savings.card.title'))
    .or(page.getByText(t('savings.card.emptyTitle')))
    .click();
  await page.getByTestId('savings-list').waitFor();
}

async function openSheet(
  context: StepContext,
  buttonName: string,
): Promise<void> {
  await openSavings(context);
  await clickButton(context.page, buttonName);
  await context.page.getByRole('dialog').waitFor();
}

async function selectMenuItem(
  context: StepContext,
  item: 'edit' | 'complete' | 'remove',
): Promise<void> {
  const { page, t } = context;
  const menu = page.getByRole('dialog', { name: t('savings.goal.options') });
  await openSheet(context, t('savings.goal.options'));
  await clickButton(menu, t(`savings.goal.${item}`));
  await menu.waitFor({ state: 'detached' });
}

export const STATES: ScreenState[] = [
  {
    name: 'card-empty',
    runSteps: ({ page, t }) =>
      page
        .getByText(t('savings.card.emptyTitle'))
        .evaluate(element => element.scrollIntoView({ block: 'center' })),
  },
  { name: 'empty', runSteps: openSavings },
  { name: 'active', parameters: { fixture: 'active' }, runSteps: openSavings },
  {
    name: 'extreme',
    parameters: { fixture: 'extreme' },
    runSteps: openSavings,
    allowedTruncation: /^Donau/,
  },
  {
    name: 'goal-form',
    runSteps: context => openSheet(context, context.t('savings.goal.create')),
  },
  {
    name: 'goal-form-errors',
    async runSteps(context) {
      const { page, t } = context;
      await openSheet(context, t('savings.goal.create'));
      await clickButton(page.getByRole('dialog'), t('common.save'));
      await page.getByText(t('savings.form.nameRequired')).waitFor();
    },
  },
  {
    name: 'goal-menu',
    parameters: { fixture: 'active' },
    runSteps: context => openSheet(context, context.t('savings.goal.options')),
  },
  {
    name: 'goal-edit',
    parameters: { fixture: 'active' },
    runSteps: context => selectMenuItem(context, 'edit'),
  },
  {
    name: 'goal-completed',
    parameters: { fixture: 'active' },
    runSteps: context => selectMenuItem(context, 'complete'),
  },
  {
    name: 'goal-remove',
    parameters: { fixture: 'active' },
    runSteps: context => selectMenuItem(context, 'remove'),
  },
  {
    name: 'contribution-form',
    parameters: { fixture: 'active' },
    runSteps: context =>
      openSheet(context, context.t('savings.contribution.addDirect')),
  },
  {
    name: 'contributions',
    parameters: { fixture: 'active' },
    runSteps: context =>
      openSheet(context, context.t('savings.contribution.list')),
  },
];
