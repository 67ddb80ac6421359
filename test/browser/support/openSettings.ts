import type { PageContext } from './ScreenState';

export async function openSettings({ page, t }: PageContext): Promise<void> {
  await page.getByRole('button', { name: t('home.settings') }).click();
  await page.getByRole('heading', { name: t('settings.title') }).waitFor();
}

/** Goes from Home to Settings and presses the row named `title`. */
export async function openSettingsRow(
  context: PageContext,
  title: string,
): Promise<void> {
  await openSettings(context);
  await context.page.getByRole('button', { name: title }).click();
}
