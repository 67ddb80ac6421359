import type { Page } from '@playwright/test';
import { createI18n } from '../../../src/i18n/createI18n';
import { openPreview } from './openPreview';
import type { ScreenState } from './ScreenState';
import type { Variant } from './Variant';
import { waitUntilStable } from './waitUntilStable';

export async function openScreenState(
  page: Page,
  state: ScreenState,
  variant: Variant,
): Promise<void> {
  const language = state.parameters?.language ?? variant.language;
  // States share a page, so the previous one's pointer could hover over a control.
  await page.mouse.move(0, 0);
  await openPreview(page, state.parameters, variant);
  await state.runSteps?.({ page, t: createI18n(language).t, language });
  await waitUntilStable(page);
}
