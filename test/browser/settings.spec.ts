import { expect, type Page } from '@playwright/test';
import type { Language } from '../../src/domain/Language';
import { createI18n } from '../../src/i18n/createI18n';
import { LANGUAGE_NAMES } from '../../src/i18n/languages';
import { convertPrice } from './support/convertPrice';
import { openPreview } from './support/openPreview';
import { openSettingsRow } from './support/openSettings';
import { openTab } from './support/openTab';
import { test } from './support/test';

async function switchLanguage(page: Page, source: Language, target: Language) {
  const { t } = createI18n(source);
  await openSettingsRow({ page, t }, t('settings.language'));
  await page.getByRole('radio', { name: LANGUAGE_NAMES[target] }).click();
}

function getBackButton(page: Page, language: Language) {
  return page.getByRole('button', {
    name: createI18n(language).t('common.back'),
    exact: true,
  });
}

test.describe('Acceptance check 11: Language switch', () => {
  // The window is 390 wide, the gutter 16 and the button 44.
  for (const [source, target, expectedX] of [
    ['en', 'ar', 330],
    ['ar', 'en', 16],
  ] as const) {
    test(`mirrors Settings immediately from ${source} to ${target}`, async ({
      page,
    }) => {
      await openPreview(page, { language: source });
      await switchLanguage(page, source, target);

      const backButton = getBackButton(page, target);
      await expect
        .poll(async () => (await backButton.boundingBox())?.x)
        .toBe(expectedX);
    });
  }

  test('keeps the navigation stack and the price typed on Home', async ({
    page,
  }) => {
    await openPreview(page);
    await page.getByTestId('price-input').fill('150');
    await switchLanguage(page, 'en', 'ar');
    await getBackButton(page, 'ar').click();

    await expect(page.getByTestId('price-input')).toBeVisible();
    await expect(page.getByTestId('price-input')).toHaveValue('150');
  });

  test('translates the phrase of an entry saved earlier', async ({ page }) => {
    await openPreview(page);
    await convertPrice(page, '150');
    await getBackButton(page, 'en').click();
    await switchLanguage(page, 'en', 'ar');
    await getBackButton(page, 'ar').click();
    await openTab({ page, t: createI18n('ar').t }, 'history');
    await page
      .getByRole('button')
      .and(page.getByTestId('calculation-row'))
      .click();

    await expect(page.getByTestId('shock-phrase')).toHaveText(
      /\p{Script=Arabic}/u,
    );
  });
});
