import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { openScanner } from '../support/scannerSteps';
import { pressButton } from '../support/userActions';

describe('Acceptance check 7: Scan limit', () => {
  it('shows the Paywall on the sixth scan of the day', async () => {
    await renderApp();
    await openScanner();

    for (let scanCount = 0; scanCount < 5; scanCount++) {
      await pressButton('Take photo');
      await pressButton('Retake');
    }

    expect(
      await screen.findByText("You've used today's 5 free scans."),
    ).toBeOnTheScreen();
  });

  it('proceeds with the scan after a purchase', async () => {
    await renderApp({ fixture: 'scanLimit' });
    await openScanner();

    await pressButton('Buy for €14.99');
    await pressButton('Take photo');

    expect(screen.getByText('Which one is it?')).toBeOnTheScreen();
  });
});
