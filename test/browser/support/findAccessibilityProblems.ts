import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

/** Describes each axe finding whose impact is serious or critical. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const violations = await page.evaluate(
    async () =>
      (
        await axe.run(
          { exclude: '#system-bars' },
          { resultTypes: ['violations'] },
        )
      ).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}
