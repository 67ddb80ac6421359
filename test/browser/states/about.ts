import { openSettingsRow } from '../support/openSettings';
import type { ScreenState, StepContext } from '../support/ScreenState';

function openAbout(context: StepContext): Promise<void> {
  return openSettingsRow(context, context.t('settings.about'));
}

export const STATES: ScreenState[] = [
  { name: 'top', runSteps: openAbout },
  {
    name: 'scrolled',
    async runSteps(context) {
      await openAbout(context);
      await context.page.getByText('Lucide').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'training-data',
    async runSteps(context) {
      const { page, t } = context;
      await openAbout(context);
      await page
        .getByRole('button', { name: t('about.trainingData.title') })
        .click();
      await page.getByText('Caltech 101').waitFor();
    },
  },
];
