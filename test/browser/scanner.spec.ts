import { expect } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { openPreview } from './support/openPreview';
import { scanSamplePhoto } from './support/scannerSteps';
import { test } from './support/test';
import { DEFAULT_VARIANT } from './support/Variant';

const { t } = createI18n('en');

test.describe('the real model, offline', () => {
  // The preview's own origin stands for the app bundle. Every other request fails.
  test.beforeEach(async ({ page, baseURL }) => {
    await page.route(
      url => !baseURL?.startsWith(url.origin),
      route => route.abort('internetdisconnected'),
    );
  });

  test('turns a photo of coffee into a Result', async ({ page }) => {
    await openPreview(page, { offline: 'true', cameraSource: 'coffee' });

    await scanSamplePhoto({ page, t });
    await expect(page.getByRole('radio', { checked: true }).first()).toHaveText(
      /^Coffee\d+% match/,
    );
    await page.getByRole('button', { name: 'Confirm' }).click();

    await expect(page.getByTestId('result-price')).toContainText('€2.90');
  });

  test('gives a cat no price', async ({ page }) => {
    await openPreview(page, { offline: 'true', cameraSource: 'cat' });

    await scanSamplePhoto({ page, t });

    await expect(
      page.getByText('Not recognised — enter the price'),
    ).toBeVisible();
  });
});

test.describe('the review at 320×568', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, {}, { ...DEFAULT_VARIANT, width: 320 });
    await scanSamplePhoto({ page, t });
  });

  test('shows Confirm without scrolling', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Confirm' })).toBeInViewport({
      ratio: 1,
    });
  });

  test('shows the price tiers without scrolling', async ({ page }) => {
    await expect(page.getByRole('radio', { name: 'High-end' })).toBeInViewport({
      ratio: 1,
    });
  });
});
