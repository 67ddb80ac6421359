import { screen } from '@testing-library/react-native';
import { convertPrice } from '../support/convertPrice';
import { renderApp } from '../support/renderApp';

describe('Acceptance check 3: Zero price', () => {
  it('shows a validation error', async () => {
    await renderApp();

    await convertPrice('0');

    expect(
      screen.getByText('Enter an amount greater than 0.'),
    ).toBeOnTheScreen();
  });

  it('saves nothing', async () => {
    const app = await renderApp();

    await convertPrice('0');

    expect((await app.readStoredData()).calculations).toEqual([]);
  });
});
