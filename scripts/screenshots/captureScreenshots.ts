// Usage: npm run screenshots -- [--states regex] [--languages en,ar] [--themes light,dark]
//                               [--widths 320,390,430] [--output directory]
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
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

function reportProblem(problem: unknown): void {
  console.error(`  ${problem}`);
  process.exitCode = 1;
}

/** A state whose steps fail is captured where it stopped. */
async function captureState(
  page: Page,
  state: ScreenState,
  variant: Variant,
  outputDirectory: string,
): Promise<Screenshot> {
  const filePath = path.join(
    outputDirectory,
    `${state.name}.${formatVariant(variant)}.png`,
  );
  console.log(filePath);

  const consoleProblems = await collectConsoleProblems(page, () =>
    openScreenState(page, state, variant).catch(reportProblem),
  );
  consoleProblems.forEach(reportProblem);
  await page.screenshot({ path: filePath });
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
  const page = await browser.newPage({
    ...CONTEXT_OPTIONS,
    baseURL: server.url,
  });
  const screenshots: Screenshot[] = [];
  for (const state of states) {
    for (const variant of variants) {
      screenshots.push(
        await captureState(page, state, variant, outputDirectory),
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
