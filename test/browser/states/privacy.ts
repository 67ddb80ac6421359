import { openSettingsRow } from '../support/openSettings';
import type { ScreenState, StepContext } from '../support/ScreenState';

function openPrivacy(context: StepContext): Promise<void> {
  return openSettingsRow(context, context.t('settings.privacy'));
}

function getDeleteButton({ page, t }: StepContext) {
  return page.getByRole('button', { name: t('privacy.deletion.action') });
}

export const STATES: ScreenState[] = [
  { name: 'top', runSteps: openPrivacy },
  {
    name: 'scrolled',
    async runSteps(context) {
      await openPrivacy(context);
      await getDeleteButton(context).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'delete-dialog',
    async runSteps(context) {
      await openPrivacy(context);
      await getDeleteButton(context).click();
      await context.page.getByRole('dialog').waitFor();
    },
  },
];
