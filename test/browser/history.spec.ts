import { expect, type Page } from '@playwright/test';
import type { Language } from '../../src/domain/Language';
import { createI18n } from '../../src/i18n/createI18n';
import { convertPrice } from './support/convertPrice';
import { scrollToListEnd, swipeRow } from './support/historyList';
import { openPreview } from './support/openPreview';
import { openTab } from './support/openTab';
import { test } from './support/test';

async function openHistory(page: Page, language: Language = 'en') {
  const { t } = createI18n(language);
  await openPreview(page, { fixture: 'premium', language });
  await openTab({ page, t }, 'history');
  const rows = page.getByTestId('calculation-row');
  return {
    rows,
    sneakersRow: rows.filter({ hasText: 'Sneakers' }),
    deleteButton: page.getByRole('button', { name: t('common.delete') }),
  };
}

const SWIPES = [
  { language: 'en', direction: 'left', oppositeDirection: 'right' },
  { language: 'ar', direction: 'right', oppositeDirection: 'left' },
] as const;

for (const { language, direction, oppositeDirection } of SWIPES) {
  test(`history: a swipe ${direction} and Delete remove the entry in ${language}`, async ({
    page,
  }) => {
    const { sneakersRow, deleteButton } = await openHistory(page, language);

    await swipeRow(sneakersRow, direction);
    await deleteButton.click();

    await expect(sneakersRow).toHaveCount(0);
    await expect(deleteButton).toHaveCount(0);
  });

  test(`history: a swipe ${oppositeDirection} does nothing in ${language}`, async ({
    page,
  }) => {
    const { sneakersRow, deleteButton } = await openHistory(page, language);

    await swipeRow(sneakersRow, oppositeDirection);

    await expect(deleteButton).toHaveCount(0);
    await expect(sneakersRow).toBeInViewport({ ratio: 1 });
  });
}

test('history: opening a second row closes the first', async ({ page }) => {
  const { rows, sneakersRow, deleteButton } = await openHistory(page);
  await swipeRow(sneakersRow, 'left');
  await expect(sneakersRow).not.toBeInViewport({ ratio: 1 });

  await swipeRow(rows.filter({ hasText: 'Pizza night' }), 'left');

  await expect(sneakersRow).toBeInViewport({ ratio: 1 });
  await expect(deleteButton).toHaveCount(1);
});

test('history: scrolling reaches the oldest day', async ({ page }) => {
  await openHistory(page);
  const oldestDay = page.getByRole('heading', { name: '20 Oct 2026' });

  await scrollToListEnd(page, oldestDay);

  await expect(oldestDay).toBeInViewport();
});

test('history: a price converted while the tab is hidden appears at the top', async ({
  page,
}) => {
  const { rows } = await openHistory(page);
  await page.getByRole('tab', { name: 'Home' }).click();
  await convertPrice(page, '777');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(rows.filter({ hasText: '€777' })).toBeInViewport({ ratio: 1 });
});

test('history: the scroll position survives a visit to Result', async ({
  page,
}) => {
  const { rows } = await openHistory(page);
  const list = page.getByTestId('history-list');
  await list.evaluate(element => {
    element.scrollTop = 200;
  });

  await rows.filter({ hasText: 'Pizza night' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(list).toBeVisible();
  await expect(list).toHaveJSProperty('scrollTop', 200);
});

// FlashList throws if a render with new data is interrupted, as a deferred one can be.
test('history: a search updates the list within the input event', async ({
  page,
}) => {
  await openHistory(page);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();

  const listText = await page.getByTestId('history-list').evaluate(list => {
    document.execCommand('insertText', false, 'zeppelin');
    return list.textContent;
  });

  expect(listText).toContain('Nothing found');
});
