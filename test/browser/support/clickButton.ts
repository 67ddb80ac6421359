import type { Page } from '@playwright/test';

/** Clicks the one button within `scope` whose accessible name contains `name`. */
export function clickButton(
  scope: Pick<Page, 'getByRole'>,
  name: string,
): Promise<void> {
  return scope.getByRole('button', { name }).click();
}
