import { openChallenge } from '../support/challengeSteps';
import type { ScreenState, StepContext } from '../support/ScreenState';

async function openRewards(context: StepContext): Promise<void> {
  const { page, t } = context;
  await openChallenge(context);
  await page
    .getByRole('button', { name: t('rewards.title'), exact: true })
    .click();
  await page.getByText(t('rewards.totalPoints')).waitFor();
}

export const STATES: ScreenState[] = [
  { name: 'empty', runSteps: openRewards },
  { name: 'active', parameters: { fixture: 'active' }, runSteps: openRewards },
  {
    name: 'extreme',
    parameters: { fixture: 'extreme' },
    runSteps: openRewards,
  },
  {
    name: 'scrolled',
    parameters: { fixture: 'active' },
    async runSteps(context) {
      await openRewards(context);
      await context.page.mouse.move(160, 300);
      await context.page.mouse.wheel(0, 3000);
    },
  },
];
