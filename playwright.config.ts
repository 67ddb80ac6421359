import { defineConfig } from '@playwright/test';
import {
  CONTEXT_OPTIONS,
  getLaunchOptions,
} from './test/browser/support/browserOptions';

// Workers inherit the id, so each run has one output directory that no concurrent run empties.
process.env.BROWSER_TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  outputDir: `build/browser-tests/${process.env.BROWSER_TEST_RUN_ID}`,
  globalSetup: './test/browser/support/setUpPreview.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    contextOptions: CONTEXT_OPTIONS,
    // The global setup sets this before the workers load the configuration.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
