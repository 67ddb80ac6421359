import { expect, type Page } from '@playwright/test';
import type { Language } from '../../src/domain/Language';
import { createI18n } from '../../src/i18n/createI18n';
import { dragElement, getCenter } from './support/dragElement';
import { openPreview } from './support/openPreview';
import { openTab } from './support/openTab';
import { sharedPageTest as test } from './support/test';

async function openWeeklyChart(page: Page, language: Language = 'en') {
  const { t } = createI18n(language);
  await openPreview(page, { fixture: 'premium', language });
  await openTab({ page, t }, 'stats');
  const plot = page.getByRole('slider', { name: t('stats.weekly.title') });
  await plot.hover();
  const { x, width } = (await plot.boundingBox())!;
  const columnWidth = width / 12;

  return {
    plot,
    columnWidth,
    /** Counts from the left edge in both layout directions. */
    async getHighlightedColumnIndex() {
      const bar = await getCenter(page.locator('rect[fill-opacity="1"]'));
      return Math.floor((bar.x - x) / columnWidth);
    },
  };
}

for (const language of ['en', 'ar'] as const) {
  test(`stats: a tap above and beside a bar highlights it in ${language}`, async ({
    page,
  }) => {
    const chart = await openWeeklyChart(page, language);

    await chart.plot.click({ position: { x: 1.9 * chart.columnWidth, y: 2 } });

    await expect.poll(chart.getHighlightedColumnIndex).toBe(1);
  });

  test(`stats: a drag highlights the bar where it ends in ${language}`, async ({
    page,
  }) => {
    const chart = await openWeeklyChart(page, language);

    await dragElement(chart.plot, -3.5 * chart.columnWidth);

    await expect.poll(chart.getHighlightedColumnIndex).toBe(2);
  });
}

test('stats: a mostly vertical drag leaves the selection unchanged', async ({
  page,
}) => {
  const { plot } = await openWeeklyChart(page);

  await dragElement(plot, 60, -180);

  await expect(plot).toHaveAttribute('aria-valuenow', '11');
});
