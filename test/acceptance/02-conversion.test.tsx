import { screen } from '@testing-library/react-native';
import { convertPrice } from '../support/convertPrice';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton, pressRadio } from '../support/userActions';

describe('Acceptance check 2: Conversion', () => {
  it('shows 8.7 hours for 150 at 3000 a month and 40 hours a week', async () => {
    await renderApp();

    await convertPrice('150');

    expect(await screen.findByText('8.7 hours of your work')).toBeOnTheScreen();
  });

  it('adds one manual entry to History', async () => {
    await renderApp();

    await convertPrice('150');
    await pressButton('Back');
    await openTab('History');
    await pressRadio('Manual');

    expect(screen.getByTestId('calculation-row')).toHaveTextContent(
      /1\.1 workdays€150/,
    );
  });
});
