import { screen } from '@testing-library/react-native';
import { answerChallenge } from '../support/challengeSteps';
import { renderApp } from '../support/renderApp';
import { openTab } from '../support/userActions';

describe('Acceptance check 9: One attempt per day', () => {
  it('shows the countdown when the tab is reopened', async () => {
    await renderApp({ now: '2027-01-09T09:41' });
    await answerChallenge();

    await openTab('Home');
    await openTab('Challenge');

    expect(screen.getByRole('timer')).toHaveAccessibleName('14:19:00');
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });

  it('shows the countdown after a restart during the reveal', async () => {
    const app = await renderApp({ now: '2027-01-09T09:41' });
    await answerChallenge();

    await app.restartApp();
    await openTab('Challenge');

    expect(screen.getByRole('timer')).toHaveAccessibleName('14:19:00');
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });
});
