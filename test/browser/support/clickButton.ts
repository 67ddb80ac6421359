import type { Locator, Page } from '@playwright/test';

/** Clicks the one button within `scope` whose accessible name contains `name`. */
export function clickButton(
  scope: Page | Locator,
  name: string,
): Promise<void> {
  return scope.getByRole('button', { name }).click();
}
