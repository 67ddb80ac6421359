import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { getPriceField, openScanner, typePrice } from '../support/scannerSteps';
import { pressButton } from '../support/userActions';

async function openScannerWithoutPermission() {
  await renderApp({
    configureFakes: ({ camera }) => {
      camera.permissionStatus = 'denied';
    },
  });
  await openScanner();
}

describe('Acceptance check 5: Denied camera', () => {
  it('shows the explanation and a manual-entry field', async () => {
    await openScannerWithoutPermission();

    expect(screen.getByText('The camera is off')).toBeOnTheScreen();
    expect(screen.getByText(/No photo is saved or sent/)).toBeOnTheScreen();
    expect(getPriceField()).toHaveDisplayValue('');
  });

  it('converts the price typed in that field', async () => {
    await openScannerWithoutPermission();

    await typePrice('150');
    await pressButton('Convert');

    expect(await screen.findByTestId('result-price')).toHaveTextContent(/€150/);
  });
});
