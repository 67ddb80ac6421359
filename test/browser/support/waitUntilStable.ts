import type { Page } from '@playwright/test';

const POLL_INTERVAL_MILLISECONDS = 120;
const MAX_POLL_COUNT = 25;

function readMarkupAfterPaint(page: Page): Promise<string> {
  return page.evaluate(async () => {
    await Promise.allSettled([...document.images].map(image => image.decode()));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    return document.body.innerHTML;
  });
}

/** Waits until the DOM stops changing, or for `MAX_POLL_COUNT` polls if it animates endlessly. */
export async function waitUntilStable(page: Page): Promise<void> {
  let previousMarkup = await readMarkupAfterPaint(page);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await page.waitForTimeout(POLL_INTERVAL_MILLISECONDS);
    const markup = await readMarkupAfterPaint(page);
    if (markup === previousMarkup) {
      return;
    }
    previousMarkup = markup;
  }
}
