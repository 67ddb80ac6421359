import { expect } from '@playwright/test';
import { findAccessibilityProblems } from './support/findAccessibilityProblems';
import { findLayoutProblems } from './support/findLayoutProblems';
import { listScreenStates } from './support/listScreenStates';
import { openScreenState } from './support/openScreenState';
import { sharedPageTest as test } from './support/test';
import { formatVariant, type Variant } from './support/Variant';

// The longest words, right-to-left text and the system font each get the narrowest phone.
// axe runs once per theme.
const VARIANTS: (Variant & { runsAxe: boolean })[] = [
  { language: 'en', theme: 'light', width: 430, runsAxe: true },
  { language: 'de', theme: 'dark', width: 320, runsAxe: true },
  { language: 'ar', theme: 'light', width: 320, runsAxe: false },
  { language: 'ja', theme: 'dark', width: 320, runsAxe: false },
];

for (const state of listScreenStates()) {
  for (const variant of VARIANTS) {
    test(`${state.name} ${formatVariant(variant)} renders without problems`, async ({
      page,
    }) => {
      await openScreenState(page, state, variant);

      expect
        .soft(await findLayoutProblems(page, state.allowedTruncation))
        .toEqual([]);
      if (variant.runsAxe) {
        expect(await findAccessibilityProblems(page)).toEqual([]);
      }
    });
  }
}
