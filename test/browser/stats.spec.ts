import { expect, type Page } from '@playwright/test';
import type { Language } from '../../src/domain/Language';
import { createI18n } from '../../src/i18n/createI18n';
import { openPreview } from './support/openPreview';
import { openTab } from './support/openTab';
import { test } from './support/test';

async function openWeeklyChart(page: Page, language: Language) {
  const { t } = createI18n(language);
  await openPreview(page, { fixture: 'premium', language });
  await openTab({ page, t }, 'stats');
  return page
    .getByRole('radiogroup', { name: t('stats.weekly.title') })
    .getByRole('radio');
}

for (const [language, expectedSide] of [
  ['en', 'left'],
  ['ar', 'right'],
] as const) {
  test(`stats: a touch on the oldest week highlights the bar on the ${expectedSide} in ${language}`, async ({
    page,
  }) => {
    const oldestColumn = (await openWeeklyChart(page, language)).first();

    await oldestColumn.click();

    await expect(oldestColumn).toBeChecked();
    const column = (await oldestColumn.boundingBox())!;
    const bar = (await page.locator('rect[fill-opacity="1"]').boundingBox())!;
    expect(bar.x + bar.width / 2).toBeCloseTo(column.x + column.width / 2, 0);
    expect(bar.x < 195 ? 'left' : 'right').toBe(expectedSide);
  });
}
