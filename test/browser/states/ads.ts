import { openTab } from '../support/openTab';
import type { ScreenState } from '../support/ScreenState';

export const STATES: ScreenState[] = [
  {
    name: 'home',
    runSteps: ({ page }) => page.getByTestId('ad-banner-home').hover(),
  },
  {
    name: 'history',
    parameters: { fixture: 'active' },
    async runSteps(context) {
      await openTab(context, 'history');
      await context.page.getByTestId('ad-banner-history').hover();
    },
  },
];
