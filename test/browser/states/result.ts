import { convertPrice } from '../support/convertPrice';
import type { ScreenState } from '../support/ScreenState';

const PRICES_BY_STATE_NAME = {
  seconds: '0.05',
  minutes: '3.5',
  hours: '75',
  workdays: '150',
  weeks: '1800',
  months: '21000',
  years: '208000',
  'maximum-price': '1000000000000',
};

export const STATES: ScreenState[] = [
  ...Object.entries(PRICES_BY_STATE_NAME).map(([name, price]): ScreenState => ({
    name,
    runSteps: ({ page }) => convertPrice(page, price),
  })),
  {
    name: 'foreign-price',
    parameters: { fixture: 'active', offline: 'true' },
    async runSteps({ page, t }) {
      await page
        .getByRole('button', { name: t('pickers.currency.title') })
        .click();
      await page.getByRole('radio', { name: 'USD' }).click();
      await convertPrice(page, '20');
    },
  },
  {
    name: 'name-form',
    async runSteps({ page, t }) {
      await convertPrice(page, '150');
      await page.getByRole('button', { name: t('result.name.add') }).click();
      await page
        .getByRole('textbox', { name: t('result.name.label') })
        .fill('Sneakers');
      await page.getByRole('radio', { name: t('categories.fashion') }).click();
    },
  },
  {
    name: 'discard-dialog',
    async runSteps({ page, t }) {
      await convertPrice(page, '150');
      await page.getByRole('button', { name: t('result.name.add') }).click();
      await page
        .getByRole('textbox', { name: t('result.name.label') })
        .fill('Sneakers');
      await page.getByRole('button', { name: t('common.close') }).click();
      await page.getByText(t('app.discard.title')).waitFor();
    },
  },
  {
    name: 'share-preview',
    async runSteps({ page, t }) {
      await convertPrice(page, '150');
      await page.getByRole('button', { name: t('common.share') }).click();
      await page.getByText(t('result.share.includePrice')).waitFor();
    },
  },
];
