import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

it('shows the total points, the best streak and the badge count', async () => {
  await renderApp({ fixture: 'active' });

  await pressButton('Streak: 6 days');

  expect(screen.getByText('102')).toBeOnTheScreen();
  expect(screen.getByText('Best streak: 6 days')).toBeOnTheScreen();
  expect(screen.getByText('7 of 21 unlocked')).toBeOnTheScreen();
});

it.each([
  'Three in a row, 3-day streak, Unlocked',
  'Price detective, Scan 25 objects, Locked, 18 of 25',
])('describes a badge as "%s"', async expectedLabel => {
  await renderApp({ fixture: 'active' });

  await pressButton('Streak: 6 days');

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('tells a new user how to earn points', async () => {
  await renderApp();

  await pressButton('Streak: 0 days');

  expect(
    screen.getByText('Play the daily challenge to earn points'),
  ).toBeOnTheScreen();
});
