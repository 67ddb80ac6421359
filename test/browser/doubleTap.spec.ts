import { expect, type Locator, type Page } from '@playwright/test';
import { emitForegroundEvent } from '../../dev/controls/emitForegroundEvent';
import { createI18n } from '../../src/i18n/createI18n';
import { clickButton } from './support/clickButton';
import { convertPrice } from './support/convertPrice';
import { getCenter } from './support/dragElement';
import { openPreview } from './support/openPreview';
import { openScanner } from './support/scannerSteps';
import { test } from './support/test';
import { waitUntilStable } from './support/waitUntilStable';

const TAP_INTERVAL_MILLISECONDS = 300;

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name });
}

/** The page's clock is paused, so that the interval between the taps is the same on any machine. */
async function doubleTap(control: Locator): Promise<void> {
  const page = control.page();
  await control.hover();
  const { x, y } = await getCenter(control);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await page.mouse.click(x, y);
  await page.clock.runFor(TAP_INTERVAL_MILLISECONDS);
  await page.mouse.click(x + 8, y + 4);
  await page.clock.resume();
  await waitUntilStable(page);
}

test.beforeEach(({ page }) => page.clock.install());

test('double tap: Continue advances onboarding by one step', async ({
  page,
}) => {
  await openPreview(page, { fixture: 'fresh' });

  await doubleTap(getButton(page, 'Continue'));

  await expect(page.getByRole('progressbar')).toHaveAccessibleName(
    'Step 2 of 4',
  );
});

test('double tap: Back closes one screen', async ({ page }) => {
  await openPreview(page);
  await clickButton(page, 'Settings');
  await clickButton(page, 'Privacy');

  await doubleTap(getButton(page, 'Back'));

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('double tap: a sheet that the first tap opens stays open', async ({
  page,
}) => {
  await openPreview(page);
  await clickButton(page, 'Settings');

  await doubleTap(getButton(page, 'Net monthly salary'));

  await expect(getButton(page, 'Save')).toBeVisible();
});

test('double tap: a dialog that the first tap opens is not answered', async ({
  page,
}) => {
  await openPreview(page);
  await clickButton(page, 'Settings');
  await clickButton(page, 'Privacy');
  // In a window this short, the dialog's buttons appear over the button that opens it.
  await page.setViewportSize({ width: 390, height: 325 });

  await doubleTap(getButton(page, 'Delete all data'));

  await expect(page.getByText('Delete all data?')).toBeVisible();
});

test('double tap: an answer leaves the reveal open', async ({ page }) => {
  await openPreview(page);
  await clickButton(page, 'Play');

  await doubleTap(getButton(page, 'More'));

  await expect(getButton(page, 'Done')).toBeVisible();
});

test('double tap: Try again on the Paywall buys nothing', async ({ page }) => {
  await openPreview(page, { store: 'unreachable' });
  await clickButton(page, 'Settings');
  await clickButton(page, 'Get Premium');
  await getButton(page, 'Try again').waitFor();
  await page.evaluate(() => {
    window.fakes.billing.connection = 'online';
  });

  await doubleTap(getButton(page, 'Try again'));

  await expect(getButton(page, 'Buy for')).toBeEnabled();
});

test('double tap: Take photo does not press Convert after a failed capture', async ({
  page,
}) => {
  await openPreview(page, { camera: 'captureError' });
  await openScanner({ page, t: createI18n('en').t });
  await page.getByText('Fill the frame with one object').waitFor();

  await doubleTap(getButton(page, 'Take photo'));

  await expect(page.getByText("Couldn't take the photo")).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('double tap: a switch takes both taps', async ({ page }) => {
  await openPreview(page);
  await clickButton(page, 'Settings');
  await clickButton(page, 'Privacy');
  const crashReportSwitch = page.getByRole('switch');
  const wasChecked = await crashReportSwitch.isChecked();

  await doubleTap(crashReportSwitch);

  await expect(crashReportSwitch).toBeChecked({ checked: wasChecked });
});

test('double tap: Buy it answers one due decision', async ({ page }) => {
  // The fixture has two waits. With this third one, all have ended by March.
  await openPreview(page, { fixture: 'active' });
  await convertPrice(page, '150');
  await clickButton(page, 'Wait');
  await clickButton(page, 'Back');
  await page.evaluate(() =>
    window.fakes.clock.setTime(new Date('2027-03-01T09:00')),
  );
  await page.evaluate(emitForegroundEvent);
  // The first answer inserts its outcome above the buttons. Later answers leave them in place.
  await page.getByText('2 more to decide').waitFor();
  await clickButton(page, 'Buy it');
  await page.getByText('1 more to decide').waitFor();

  await doubleTap(getButton(page, 'Buy it'));

  await expect(page.getByText('more to decide')).toBeHidden();
  await expect(page.getByText('Still want')).toBeVisible();
});
