// Usage: npm run screenshots -- [--states regex] [--languages en,ar] [--themes light,dark]
//                               [--widths 320,390,430] [--output directory]
import path from 'node:path';
import { type BrowserContext, chromium } from '@playwright/test';
import {
  CONTEXT_OPTIONS,
  getLaunchOptions,
} from '../../test/browser/support/browserOptions';
import { collectConsoleProblems } from '../../test/browser/support/collectConsoleProblems';
import { listScreenStates } from '../../test/browser/support/listScreenStates';
import { openScreenState } from '../../test/browser/support/openScreenState';
import type { ScreenState } from '../../test/browser/support/ScreenState';
import { servePreviewBuild } from '../../test/browser/support/servePreviewBuild';
import {
  formatVariant,
  type Variant,
} from '../../test/browser/support/Variant';
import { parseScreenshotOptions } from './parseScreenshotOptions';
import { type Screenshot, writeContactSheets } from './writeContactSheets';

/** A state whose steps fail is captured where it stopped, and sets the exit code. */
async function captureState(
  context: BrowserContext,
  state: ScreenState,
  variant: Variant,
  outputDirectory: string,
): Promise<Screenshot> {
  const page = await context.newPage();
  const problems = collectConsoleProblems(page);
  await openScreenState(page, state, variant).catch(error =>
    problems.add(String(error)),
  );

  const filePath = path.join(
    outputDirectory,
    `${state.name}.${formatVariant(variant)}.png`,
  );
  await page.screenshot({ path: filePath });
  await page.close();

  console.log(filePath);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
  return { filePath, stateName: state.name, variant };
}

async function captureScreenshots(): Promise<void> {
  const { statePattern, variants, outputDirectory } = parseScreenshotOptions();
  const states = listScreenStates().filter(({ name }) =>
    statePattern.test(name),
  );
  if (states.length === 0) {
    throw new Error(`No state name matches --states ${statePattern.source}`);
  }

  const server = await servePreviewBuild('development');
  const browser = await chromium.launch(getLaunchOptions());
  const context = await browser.newContext({
    ...CONTEXT_OPTIONS,
    baseURL: server.url,
    deviceScaleFactor: 2,
  });
  const screenshots: Screenshot[] = [];
  for (const state of states) {
    for (const variant of variants) {
      screenshots.push(
        await captureState(context, state, variant, outputDirectory),
      );
    }
  }
  await browser.close();
  await server.close();

  const sheetPaths = await writeContactSheets(screenshots, outputDirectory);
  console.log(`\nContact sheets:\n${sheetPaths.join('\n')}`);
}

captureScreenshots().catch(error => {
  console.error(String(error));
  process.exit(1);
});
