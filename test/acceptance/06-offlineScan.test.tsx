import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { scanObject } from '../support/scannerSteps';
import { simulateOffline } from '../support/simulateOffline';
import { pressButton } from '../support/userActions';

async function scanHeadphonesOffline() {
  await renderApp({ configureFakes: simulateOffline });
  await scanObject();
}

describe('Acceptance check 6: Offline scan', () => {
  it('shows three labels with their confidence', async () => {
    await scanHeadphonesOffline();

    const [first, second, third] = screen.getAllByRole('radio');
    expect(first).toHaveTextContent(/^Headphones90% match/);
    expect(second).toHaveTextContent(/^Earbuds5% match/);
    expect(third).toHaveTextContent(/^Microphone2% match/);
  });

  it('shows an estimated price', async () => {
    await scanHeadphonesOffline();

    expect(screen.getByLabelText('Estimated price')).toHaveDisplayValue('90');
  });

  it('opens Result on Confirm', async () => {
    await scanHeadphonesOffline();

    await pressButton('Confirm');

    expect(await screen.findByTestId('result-price')).toHaveTextContent(/€90/);
  });
});
