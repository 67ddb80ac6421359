import type { Page } from '@playwright/test';
import type { PreviewParameters } from '../../../dev/preview/previewSettings';
import { DEFAULT_TIME } from '../../support/defaultTime';
import { DEFAULT_VARIANT, PHONES, type Variant } from './Variant';

const STEP_TIMEOUT_MILLISECONDS = 20_000;
const LAUNCH_TIMEOUT_MILLISECONDS = 60_000;

/** Opens the app alone in `page`, and resolves once it has hidden the splash screen. */
export async function openPreview(
  page: Page,
  parameters: PreviewParameters = {},
  { language, theme, width }: Variant = DEFAULT_VARIANT,
): Promise<void> {
  const { height, systemBars } = PHONES[width];
  const query = new URLSearchParams({
    fixture: 'onboarded',
    time: DEFAULT_TIME,
    language,
    theme,
    systemBars,
    ...parameters,
  });

  page.setDefaultTimeout(LAUNCH_TIMEOUT_MILLISECONDS);
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: theme });
  await page.goto(`/?${query}`);
  await page.waitForFunction(
    () =>
      window.fakes?.splashScreen.isVisible === false ||
      document.querySelector('#startup-error'),
  );
  const [startupError] = await page.locator('#startup-error').allTextContents();
  if (startupError) {
    throw new Error(`The preview did not start. ${startupError}`);
  }
  page.setDefaultTimeout(STEP_TIMEOUT_MILLISECONDS);
}
