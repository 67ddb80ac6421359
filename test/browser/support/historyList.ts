import { expect, type Locator, type Page } from '@playwright/test';

const DRAG_DISTANCES = { left: -100, right: 100 };

export async function swipeRow(
  row: Locator,
  direction: 'left' | 'right',
): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + DRAG_DISTANCES[direction], y + height / 2, {
    steps: 12,
  });
  await mouse.up();
}

/** Scrolls repeatedly, because the list grows as it measures and adds rows. */
export async function scrollToListEnd(
  page: Page,
  lastElement: Locator,
): Promise<void> {
  await page.getByTestId('calculation-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(lastElement).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await page.mouse.wheel(0, 20_000);
}
