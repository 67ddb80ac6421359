import { test as baseTest, expect } from '@playwright/test';
import { collectConsoleProblems } from './collectConsoleProblems';

/** Playwright's `test`, which also fails on an uncaught error or unexpected console output. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = collectConsoleProblems(page);
    await runTest(page);
    expect([...problems], 'console warnings and errors').toEqual([]);
  },
});
