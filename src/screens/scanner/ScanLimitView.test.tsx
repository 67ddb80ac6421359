import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { openScanner, scanObject } from '../../../test/support/scannerSteps';
import { pressButton } from '../../../test/support/userActions';

const PAYWALL_MESSAGE = "You've used today's 5 free scans.";

function renderAppWithScanCount(count: number) {
  return renderApp({ data: { scanCounter: { date: '2027-01-09', count } } });
}

it('shows a free user the scans left', async () => {
  await renderAppWithScanCount(2);

  await openScanner();

  expect(screen.getByText('3 of 5 scans left today')).toBeOnTheScreen();
});

it('shows a Premium user no count', async () => {
  await renderApp({ fixture: 'newSubscriber' });

  await openScanner();

  expect(screen.queryByText(/scans left/)).toBeNull();
});

describe('the fifth scan', () => {
  beforeEach(async () => {
    await renderAppWithScanCount(4);
    await scanObject();
  });

  it('keeps its review', () => {
    expect(screen.getByText('0 of 5 scans left today')).toBeOnTheScreen();
    expect(screen.getByText('Which one is it?')).toBeOnTheScreen();
  });

  it('keeps its estimate under the Paywall that Retake opens', async () => {
    await pressButton('Retake');

    await pressButton('Enter a price instead');

    expect(screen.getByText('Which one is it?')).toBeOnTheScreen();
  });

  it('keeps its Result', async () => {
    await pressButton('Confirm');

    expect(screen.getByTestId('result-price')).toBeOnTheScreen();
  });

  it('is followed by the Paywall on Scan another', async () => {
    await pressButton('Confirm');

    await pressButton('Scan another');

    expect(await screen.findByText(PAYWALL_MESSAGE)).toBeOnTheScreen();
  });
});

describe('after the Paywall is closed', () => {
  async function renderClosedPaywall() {
    const app = await renderAppWithScanCount(5);
    app.camera.permissionStatus = 'undetermined';
    await openScanner();
    await pressButton('Close');
    return app;
  }

  it('explains the limit', async () => {
    await renderClosedPaywall();

    expect(screen.getByText('More scans tomorrow')).toBeOnTheScreen();
  });

  it('does not prompt for the camera', async () => {
    const app = await renderClosedPaywall();

    expect(app.camera.permissionRequestCount).toBe(0);
  });

  it('reopens the Paywall on request', async () => {
    await renderClosedPaywall();

    await pressButton('Get unlimited scans');

    expect(await screen.findByText(PAYWALL_MESSAGE)).toBeOnTheScreen();
  });

  it('resets the limit at midnight', async () => {
    const app = await renderClosedPaywall();

    await app.returnToForeground('2027-01-10T00:00');

    expect(screen.getByText('5 of 5 scans left today')).toBeOnTheScreen();
  });
});
