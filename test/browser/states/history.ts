import { scrollToListEnd, swipeRow } from '../support/historyList';
import { openTab } from '../support/openTab';
import type { ScreenState, StepContext } from '../support/ScreenState';

const ACTIVE = { fixture: 'active' } as const;

function openHistory(context: StepContext) {
  return openTab(context, 'history');
}

async function searchHistory(context: StepContext, query: string) {
  const { page, t } = context;
  await openHistory(context);
  await page
    .getByRole('button', { name: t('common.search'), exact: true })
    .click();
  await page.getByRole('searchbox').fill(query);
}

async function openMenu(context: StepContext) {
  const { page, t } = context;
  await openHistory(context);
  await page.getByRole('button', { name: t('history.menu') }).click();
  await page.getByText(t('history.clear.action')).waitFor();
}

export const STATES: ScreenState[] = [
  { name: 'empty', runSteps: openHistory },
  { name: 'free', parameters: ACTIVE, runSteps: openHistory },
  {
    name: 'no-ad',
    parameters: { ...ACTIVE, ads: 'noFill' },
    runSteps: openHistory,
  },
  {
    name: 'extreme',
    parameters: { fixture: 'extreme' },
    runSteps: openHistory,
  },
  {
    name: 'swiped',
    parameters: { fixture: 'premium' },
    async runSteps(context) {
      const { page, t, language } = context;
      await openHistory(context);
      await swipeRow(
        page.getByTestId('calculation-row').first(),
        language === 'ar' ? 'right' : 'left',
      );
      await page.getByRole('button', { name: t('common.delete') }).waitFor();
    },
    allowedTruncation: /Sneakers|150/,
  },
  {
    name: 'limit',
    parameters: ACTIVE,
    async runSteps(context) {
      const { page, t } = context;
      await openHistory(context);
      await scrollToListEnd(page, page.getByText(t('history.unlock.title')));
    },
  },
  {
    name: 'search',
    parameters: ACTIVE,
    async runSteps(context) {
      await searchHistory(context, context.t('categories.fashion'));
      await context.page
        .getByText('Pizza night')
        .waitFor({ state: 'detached' });
    },
  },
  {
    name: 'no-match',
    parameters: ACTIVE,
    async runSteps(context) {
      await searchHistory(context, 'zeppelin');
      await context.page
        .getByText(context.t('history.noMatch.title'))
        .waitFor();
    },
  },
  {
    name: 'empty-filter',
    parameters: { fixture: 'extreme' },
    async runSteps(context) {
      const { page, t } = context;
      await openHistory(context);
      await page.getByRole('radio', { name: t('history.filter.scan') }).click();
      await page.getByText(t('history.noMatch.scan')).waitFor();
    },
  },
  { name: 'menu', parameters: ACTIVE, runSteps: openMenu },
  {
    name: 'clear-confirmation',
    parameters: ACTIVE,
    async runSteps(context) {
      const { page, t } = context;
      await openMenu(context);
      await page.getByText(t('history.clear.action')).click();
      await page
        .getByRole('button', { name: t('common.delete'), exact: true })
        .waitFor();
    },
  },
];
