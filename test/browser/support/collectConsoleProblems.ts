import type { Page } from '@playwright/test';
import { isAllowedWarning } from '../../support/isAllowedWarning';

/** Returns a set that gains each uncaught error and unexpected console warning or error of `page`. */
export function collectConsoleProblems(page: Page): Set<string> {
  const problems = new Set<string>();
  page.on('pageerror', error => problems.add(error.stack ?? error.message));
  page.on('console', message => {
    if (
      ['warning', 'error'].includes(message.type()) &&
      !isAllowedWarning(message.text())
    ) {
      problems.add(message.text());
    }
  });
  return problems;
}
