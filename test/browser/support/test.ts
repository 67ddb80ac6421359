import { test as baseTest, expect, type Page } from '@playwright/test';
import { CONTEXT_OPTIONS } from './browserOptions';
import { collectConsoleProblems } from './collectConsoleProblems';

async function expectCleanConsole(
  page: Page,
  runTest: (page: Page) => Promise<void>,
): Promise<void> {
  const problems = await collectConsoleProblems(page, () => runTest(page));
  expect(problems, 'console warnings and errors').toEqual([]);
}

/** Playwright's `test`, which also fails on an uncaught error or unexpected console output. */
export const test = baseTest.extend({
  page: ({ page }, runTest) => expectCleanConsole(page, runTest),
});

/**
 * Like `test`, but a worker's tests share one page, which loads the app much faster than a new
 * browser context. It suits tests that open a fixture and leave nothing in the page's storage.
 */
export const sharedPageTest = baseTest.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser }, runTests, { project }) => {
      const page = await browser.newPage({
        ...CONTEXT_OPTIONS,
        baseURL: project.use.baseURL,
      });
      await runTests(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: ({ sharedPage }, runTest) => expectCleanConsole(sharedPage, runTest),
});
