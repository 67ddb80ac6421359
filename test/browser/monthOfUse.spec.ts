import { expect, type FrameLocator, type Page } from '@playwright/test';
import { clickButton } from './support/clickButton';
import { swipeRow } from './support/historyList';
import { test } from './support/test';

// A wide window shows the preview's controls beside the app's frame.
test.use({ viewport: { width: 1280, height: 900 } });

function setDate(page: Page, date: string): Promise<void> {
  return page
    .getByRole('group', { name: 'Clock' })
    .getByLabel('Date')
    .fill(`${date}T10:00`);
}

async function openNewResult(app: FrameLocator, price: string): Promise<void> {
  await app.getByTestId('price-input').fill(price);
  await app.getByTestId('convert-button').click();
  await app.getByRole('heading', { name: 'Worth it?' }).waitFor();
}

/** Converts `price`, clicks the button `decisionLabel` if given, and returns to Home. */
async function addEntry(
  app: FrameLocator,
  price: string,
  decisionLabel?: string,
): Promise<void> {
  await openNewResult(app, price);
  if (decisionLabel) {
    await clickButton(app, decisionLabel);
  }
  await clickButton(app, 'Back');
}

async function submitSheet(
  app: FrameLocator,
  fields: Record<string, string>,
  submitLabel: string,
): Promise<void> {
  const sheet = app.getByRole('dialog');
  for (const [name, text] of Object.entries(fields)) {
    await sheet.getByRole('textbox', { name }).fill(text);
  }
  await clickButton(sheet, submitLabel);
  await sheet.waitFor({ state: 'detached' });
}

async function enterMonthOfUse(page: Page, app: FrameLocator): Promise<void> {
  await addEntry(app, '45', 'Skip it');
  await addEntry(app, '270', 'Wait');

  await setDate(page, '2027-02-01');
  await clickButton(app, 'Keep time for what matters');
  await clickButton(app, 'Set a goal');
  await submitSheet(app, { Name: 'Bike', Amount: '900' }, 'Save');
  await clickButton(app, 'Back');
  await addEntry(app, '90', 'Buy it');

  await setDate(page, '2027-02-03');
  await clickButton(app, 'Skip it');
  await clickButton(app, 'Add to goal');

  await setDate(page, '2027-02-10');
  await openNewResult(app, '135');
  await clickButton(app, 'Skip it');
  await clickButton(app, 'Change amount');
  await submitSheet(app, { Amount: '100' }, 'Add to goal');
  await clickButton(app, 'Back');

  await setDate(page, '2027-02-15');
  await addEntry(app, '63');
  await openNewResult(app, '450');
  await clickButton(app, 'Wait');
  await app.getByRole('radio', { name: '7 days' }).click();
  await clickButton(app, 'Back');

  await setDate(page, '2027-02-22');
  await clickButton(app, 'Buy it');

  await setDate(page, '2027-02-26');
  await addEntry(app, '22.50');
  await addEntry(app, '1800', 'Wait');

  await setDate(page, '2027-02-28');
  await app.getByRole('tab', { name: 'History' }).click();
  await swipeRow(
    app.getByTestId('calculation-row').filter({ hasText: '€63' }),
    'left',
  );
  await clickButton(app, 'Delete');
}

// At €3,000 a month and 40 hours a week, €45 is exactly 2.6 hours.
//
//   Price   Hours   Converted   Outcome
//      45     2.6   31 Jan      skipped in January
//     270    15.6   31 Jan      skipped on 3 Feb after a wait, €270 to the goal
//      90     5.2    1 Feb      bought
//     135     7.8   10 Feb      skipped, €100 to the goal
//      63           15 Feb      deleted
//     450    26     15 Feb      bought on Monday 22 Feb after a wait
//   22.50     1.3   26 Feb      undecided
//   1,800           26 Feb      still waiting
test('a month of use gives the independently calculated totals', async ({
  page,
}) => {
  test.slow();
  await page.goto(
    '/?fixture=onboarded&language=en&ads=noFill&time=2027-01-31T10:00',
  );
  const app = page.frameLocator('iframe');

  await enterMonthOfUse(page, app);

  // Kept in February: 15.6 + 7.8.
  await app.getByRole('tab', { name: 'Home' }).click();
  await expect(app.getByRole('button', { name: 'Bike' })).toHaveText(
    'Time kept this month23.4 hoursBike€370 of €900',
  );

  // Spent this week: 26 + 1.3. In February: 5.2 more.
  await app.getByRole('tab', { name: 'Stats' }).click();
  await expect(app.getByTestId('spending-week')).toContainText(
    'This week27.3 hours',
  );
  await expect(app.getByTestId('spending-month')).toContainText(
    'This month32.5 hours',
  );
  await expect(app.getByText('Bought: 31.2 h')).toBeVisible();
  await expect(app.getByText('Bought: 26 h')).toBeVisible();
  await expect(
    app.getByRole('button', { name: 'Time kept this month' }),
  ).toContainText('month23.4 hours');

  // Kept in all: 23.4 + 2.6. The goal lacks €530, which is 30.6 hours.
  await clickButton(app, 'Time kept this month');
  await expect(app.getByTestId('savings-totals')).toHaveText(
    'This month23.4 hoursAll time26 hours',
  );
  await expect(app.getByTestId('savings-list')).toContainText('€370 of €900');
  await expect(app.getByText('3.8 workdays to go')).toBeVisible();
});
