import type { ParseKeys } from 'i18next';
import { openSettings, openSettingsRow } from '../support/openSettings';
import type { ScreenState, StepContext } from '../support/ScreenState';

const SHEET_ROW_KEYS = {
  pay: 'settings.pay.labels.month',
  contract: 'settings.contract.title',
  'weekly-hours': 'settings.weeklyHours.title',
  'hours-per-day': 'settings.hoursPerDay.title',
  'fixed-costs': 'settings.fixedCosts.title',
  language: 'settings.language',
  country: 'settings.country.title',
  appearance: 'settings.appearance.title',
} as const;

async function openSheet(context: StepContext, rowKey: ParseKeys) {
  await openSettingsRow(context, context.t(rowKey));
  await context.page.getByRole('dialog').waitFor();
}

/** Selects Switzerland in the country picker, or its franc in the currency picker. */
async function selectSwissOption(context: StepContext, rowKey: ParseKeys) {
  await openSheet(context, rowKey);
  await context.page.getByRole('searchbox').fill('CH');
  await context.page.getByRole('radio', { name: 'CHF' }).first().click();
}

async function openCurrencyAmounts(context: StepContext) {
  await selectSwissOption(context, 'pickers.currency.title');
  await context.page
    .getByLabel(context.t('settings.currency.goalTarget'))
    .waitFor();
}

export const STATES: ScreenState[] = [
  { name: 'list', parameters: { fixture: 'active' }, runSteps: openSettings },
  ...Object.entries(SHEET_ROW_KEYS).map(([name, rowKey]): ScreenState => ({
    name,
    parameters: { fixture: 'active' },
    runSteps: context => openSheet(context, rowKey),
  })),
  {
    name: 'fixed-costs-too-high',
    async runSteps(context) {
      const sheet = context.page.getByRole('dialog');
      await openSheet(context, 'settings.fixedCosts.title');
      await sheet.getByRole('textbox').fill('3200');
      await sheet
        .getByRole('button', { name: context.t('common.save') })
        .click();
      await sheet.getByRole('alert').waitFor();
    },
  },
  {
    name: 'country-defaults',
    async runSteps(context) {
      await selectSwissOption(context, 'settings.country.title');
      await context.page.getByRole('switch').first().waitFor();
    },
  },
  {
    name: 'contract-defaults',
    async runSteps(context) {
      const { page, t } = context;
      await openSheet(context, 'settings.contract.title');
      await page
        .getByRole('radio', { name: t('settings.contract.types.partTime') })
        .click();
      await page.getByRole('switch').waitFor();
    },
  },
  {
    name: 'currency-amounts',
    parameters: { fixture: 'active' },
    runSteps: openCurrencyAmounts,
  },
  {
    name: 'currency-amounts-extreme',
    parameters: { fixture: 'extreme' },
    runSteps: openCurrencyAmounts,
  },
  {
    name: 'rates-refreshing',
    parameters: { fixture: 'active', rates: 'delay' },
    async runSteps(context) {
      await openSettingsRow(context, context.t('settings.rates.refresh'));
      await context.page
        .getByRole('progressbar', { name: context.t('common.loading') })
        .waitFor();
    },
  },
  {
    name: 'rates-offline',
    parameters: { offline: 'true' },
    async runSteps(context) {
      await openSettingsRow(context, context.t('settings.rates.refresh'));
      await context.page.getByText(context.t('app.ratesFailed')).waitFor();
    },
  },
];
