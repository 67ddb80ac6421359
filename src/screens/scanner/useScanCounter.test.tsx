import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { openScanner } from '../../../test/support/scannerSteps';
import { pressButton } from '../../../test/support/userActions';

describe('scan count', () => {
  it('rises by one after a double tap', async () => {
    const app = await renderApp();
    await openScanner();
    const captureButton = screen.getByRole('button', { name: 'Take photo' });

    await act(async () => {
      fireEvent.press(captureButton);
      fireEvent.press(captureButton);
    });

    expect(await app.readStoredData()).toMatchObject({
      scanCounter: { date: '2027-01-09', count: 1 },
      progress: { totalScanCount: 1 },
    });
  });

  it.each(['Close', 'Retake'])(
    'stays after %s during recognition',
    async buttonName => {
      const app = await renderApp();
      await openScanner();
      app.recognizer.outcome = 'deferred';
      await pressButton('Take photo');

      await pressButton(buttonName);
      await act(async () => app.recognizer.resolveRecognition());

      expect((await app.readStoredData()).scanCounter).toBeNull();
    },
  );

  it('keeps the estimate when its write fails', async () => {
    const app = await renderApp();
    await openScanner();
    app.storage.outcome = 'writeError';

    await pressButton('Take photo');

    expect(screen.getByText(/couldn't be counted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated price')).toBeOnTheScreen();
  });
});
