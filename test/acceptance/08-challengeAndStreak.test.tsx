import { screen } from '@testing-library/react-native';
import { answerChallenge, createPlayedData } from '../support/challengeSteps';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const PLAYED_YESTERDAY = createPlayedData(['2027-01-08']);

describe('Acceptance check 8: Challenge and streak', () => {
  it('shows a streak of 2 after a correct answer on the second day', async () => {
    await renderApp({ data: PLAYED_YESTERDAY });

    await answerChallenge();

    expect(screen.getByText('2 days')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Streak: 2 days' }),
    ).toHaveTextContent('2');
  });

  it('raises the points by 14, from 12 to 26', async () => {
    await renderApp({ data: PLAYED_YESTERDAY });

    await answerChallenge();
    expect(screen.getByText('+14')).toBeOnTheScreen();

    await pressButton('Rewards');
    expect(screen.getByText('26')).toBeOnTheScreen();
  });
});
