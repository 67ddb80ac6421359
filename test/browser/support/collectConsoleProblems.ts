import type { ConsoleMessage, Page } from '@playwright/test';
import { isAllowedWarning } from '../../support/isAllowedWarning';

/** Returns the uncaught errors and unexpected console output of `page` during `runAction`. */
export async function collectConsoleProblems(
  page: Page,
  runAction: () => Promise<void>,
): Promise<string[]> {
  const problems = new Set<string>();

  function recordError(error: Error): void {
    problems.add(error.stack ?? error.message);
  }

  function recordMessage(message: ConsoleMessage): void {
    if (
      ['warning', 'error'].includes(message.type()) &&
      !isAllowedWarning(message.text())
    ) {
      problems.add(message.text());
    }
  }

  page.on('pageerror', recordError).on('console', recordMessage);
  try {
    await runAction();
  } finally {
    page.off('pageerror', recordError).off('console', recordMessage);
  }
  return [...problems];
}
