import { expect, type Page } from '@playwright/test';
import { test } from './support/test';

test.use({ viewport: { width: 1280, height: 900 } });

async function openFramedPreview(page: Page, query = '') {
  await page.goto(`/${query}`);
  await page.getByRole('heading', { name: 'Hourtag preview' }).waitFor();
  return page.mainFrame().childFrames()[0];
}

test('gives the app a phone-sized window inside a wide one', async ({
  page,
}) => {
  const appFrame = await openFramedPreview(page);

  expect(await appFrame.evaluate(() => [innerWidth, innerHeight])).toEqual([
    390, 844,
  ]);
});

test('opens the fixture selected in the controls', async ({ page }) => {
  const appFrame = await openFramedPreview(page);

  await page.getByLabel('Fixture').selectOption('onboarded');

  await expect(appFrame.getByTestId('price-input')).toBeVisible();
});

test('fails rate requests while Offline is checked', async ({ page }) => {
  const appFrame = await openFramedPreview(page);

  await page.getByRole('checkbox', { name: 'Offline' }).check();

  await expect(
    appFrame.evaluate(() => window.fakes.ratesSource.getRates('EUR')),
  ).rejects.toThrow('Network Error');
});

test('moves the clock to the next day', async ({ page }) => {
  const appFrame = await openFramedPreview(page, '?time=2027-01-09T09:41');

  await page.getByRole('button', { name: '+1 day' }).click();

  expect(
    await appFrame.evaluate(() =>
      window.fakes.clock.getCurrentTime().getDate(),
    ),
  ).toBe(10);
});

test('keeps stored values across a reload when there is no fixture', async ({
  page,
}) => {
  const firstFrame = await openFramedPreview(page);
  await firstFrame.evaluate(() =>
    window.fakes.storage.setMany({ isCrashReportingEnabled: 'false' }),
  );

  const secondFrame = await openFramedPreview(page);

  expect(
    await secondFrame.evaluate(() =>
      window.fakes.storage.getMany(['isCrashReportingEnabled']),
    ),
  ).toEqual({ isCrashReportingEnabled: 'false' });
});

test('names an invalid URL parameter', async ({ page }) => {
  await page.goto('/?theme=blue');

  await expect(
    page.frameLocator('iframe').getByText('Invalid URL parameter'),
  ).toContainText('theme');
});
