import type { PageContext } from './ScreenState';

/** Compiling the WebAssembly runtime and the model is slow on a busy machine. */
const MODEL_TIMEOUT_MILLISECONDS = 60_000;

export async function openScanner({ page, t }: PageContext): Promise<void> {
  page.setDefaultTimeout(MODEL_TIMEOUT_MILLISECONDS);
  await page
    .getByRole('button', { name: t('tabs.scan'), exact: true })
    .last()
    .click();
}

/** Opens the Scanner, captures the camera's sample photo and waits for its recognition. */
export async function scanSamplePhoto({ page, t }: PageContext): Promise<void> {
  await openScanner({ page, t });
  await page.getByRole('button', { name: t('scanner.capture') }).click();
  await page
    .getByRole('button', {
      name: t('common.confirm'),
      exact: true,
      disabled: false,
    })
    .waitFor();
}
