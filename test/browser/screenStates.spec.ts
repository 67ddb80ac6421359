import { expect } from '@playwright/test';
import { findAccessibilityProblems } from './support/findAccessibilityProblems';
import { findLayoutProblems } from './support/findLayoutProblems';
import { listScreenStates } from './support/listScreenStates';
import { openScreenState } from './support/openScreenState';
import { sharedPageTest as test } from './support/test';
import { formatVariant, type Variant } from './support/Variant';

// The longest words, right-to-left text and the system font each get the narrowest phone.
// axe runs once per theme. `npm test` skips the tagged variants; `npm run test:variants` runs them.
const VARIANTS: (Variant & { runsAxe: boolean; tag?: string })[] = [
  { language: 'de', theme: 'dark', width: 320, runsAxe: true },
  {
    language: 'en',
    theme: 'light',
    width: 430,
    runsAxe: true,
    tag: '@variant',
  },
  {
    language: 'ar',
    theme: 'light',
    width: 320,
    runsAxe: false,
    tag: '@variant',
  },
  {
    language: 'ja',
    theme: 'dark',
    width: 320,
    runsAxe: false,
    tag: '@variant',
  },
];

for (const state of listScreenStates()) {
  for (const { runsAxe, tag, ...variant } of VARIANTS) {
    const title = `${state.name} ${formatVariant(variant)} renders without problems`;

    test(title, { tag }, async ({ page }) => {
      await openScreenState(page, state, variant);

      expect
        .soft(await findLayoutProblems(page, state.allowedTruncation))
        .toEqual([]);
      if (runsAxe) {
        expect(await findAccessibilityProblems(page)).toEqual([]);
      }
    });
  }
}
