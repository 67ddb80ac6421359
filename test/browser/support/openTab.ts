import type { PageContext } from './ScreenState';

export async function openTab(
  { page, t }: PageContext,
  tab: 'history' | 'stats',
): Promise<void> {
  const name = t(`tabs.${tab}`);
  await page.getByRole('tab', { name }).click();
  await page.getByRole('heading', { name, exact: true }).waitFor();
}
