import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderApp } from '../../../test/support/renderApp';
import {
  getPriceField,
  scanObject,
  selectCatalogItem,
  selectOption,
  typePrice,
} from '../../../test/support/scannerSteps';
import { pressButton } from '../../../test/support/userActions';

const VIEWFINDER_HINT = 'Fill the frame with one object';

async function renderReview() {
  const app = await renderApp();
  await scanObject();
  return app;
}

async function pressAndroidBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('estimate', () => {
  it('appears although the photo cannot be encoded', async () => {
    const app = await renderApp();
    app.camera.captureOutcome = 'encodingError';

    await scanObject();

    expect(screen.getByLabelText('Estimated price')).toBeOnTheScreen();
  });

  it('shows the usual range', async () => {
    await renderReview();

    expect(screen.getByText('Usually €26 to €300')).toBeOnTheScreen();
  });

  it.each([
    ['Earbuds', '70'],
    ['Budget', '26'],
    ['High-end', '300'],
  ])('follows the choice of %s', async (name, expectedPrice) => {
    await renderReview();

    await selectOption(name);

    expect(getPriceField()).toHaveDisplayValue(expectedPrice);
  });

  it('names its unit', async () => {
    await renderReview();

    await selectCatalogItem('Bananas');

    expect(screen.getByLabelText('Estimated price · per kg')).toBeOnTheScreen();
  });
});

describe('a typed price', () => {
  it('updates the work time', async () => {
    await renderReview();

    await typePrice('75');

    expect(screen.getByText('4.3 hours')).toBeOnTheScreen();
  });

  it('stays when another candidate is chosen', async () => {
    await renderReview();
    await typePrice('89');

    await selectOption('Microphone');

    expect(getPriceField()).toHaveDisplayValue('89');
  });

  it('can be restored after a tier replaced it', async () => {
    await renderReview();
    await typePrice('89');
    await selectOption('Budget');

    await pressButton('Back to my price (89)');

    expect(getPriceField()).toHaveDisplayValue('89');
  });

  it.each(['Retake', 'Close'])('stays when %s is cancelled', async name => {
    await renderReview();
    await typePrice('89');

    await pressButton(name);
    await pressButton('Keep editing');

    expect(getPriceField()).toHaveDisplayValue('89');
  });

  it('is discarded when Close is confirmed', async () => {
    await renderReview();
    await typePrice('89');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByTestId('price-input')).toBeOnTheScreen();
  });

  it('stays when the save fails', async () => {
    const app = await renderReview();
    await typePrice('89');
    app.storage.outcome = 'writeError';

    await pressButton('Confirm');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(getPriceField()).toHaveDisplayValue('89');
  });

  it('is rejected when it is 0', async () => {
    const app = await renderReview();
    await typePrice('0');

    await pressButton('Confirm');

    expect(
      screen.getByText('Enter an amount greater than 0.'),
    ).toBeOnTheScreen();
    expect((await app.readStoredData()).calculations).toEqual([]);
  });
});

describe('Confirm', () => {
  it('saves a scan entry for the chosen item', async () => {
    const app = await renderReview();
    await selectOption('Microphone');
    await typePrice('89');

    await pressButton('Confirm');

    expect((await app.readStoredData()).calculations).toMatchObject([
      {
        source: 'scan',
        catalogItemId: 'microphone',
        category: 'tech',
        price: 89,
        recurrence: 'once',
      },
    ]);
  });

  it('saves a price typed in another currency', async () => {
    const app = await renderReview();
    await typePrice('89');
    await fireEventAsync.press(
      screen.getByRole('button', { name: /Currency/ }),
    );
    await fireEventAsync.changeText(
      await screen.findByLabelText('Search currencies'),
      'USD',
    );
    await selectOption('USD');

    await pressButton('Confirm');

    expect((await app.readStoredData()).calculations).toMatchObject([
      { source: 'scan', price: 89, currency: 'USD' },
    ]);
  });

  it('saves a per-month item as a monthly cost', async () => {
    const app = await renderReview();
    await selectCatalogItem('Gym membership');

    await pressButton('Confirm');

    expect((await app.readStoredData()).calculations).toMatchObject([
      { catalogItemId: 'gym_membership', recurrence: 'monthly' },
    ]);
  });
});

describe('return from Result', () => {
  it.each(['Scan another', 'Back'])(
    'finds a live viewfinder after %s',
    async name => {
      const app = await renderReview();
      await typePrice('89');
      await pressButton('Confirm');

      await pressButton(name);

      expect(screen.getByText(VIEWFINDER_HINT)).toBeOnTheScreen();
      expect(app.camera.isActive).toBe(true);
    },
  );

  it('does not grow the stack', async () => {
    await renderReview();
    await pressButton('Confirm');
    await pressButton('Scan another');

    await pressButton('Close');

    expect(screen.getByTestId('price-input')).toBeOnTheScreen();
  });
});

it('shows a new badge only in the review of the scan that unlocked it', async () => {
  await renderReview();
  expect(screen.getByText('First scan')).toBeOnTheScreen();

  await pressButton('Retake');
  await pressButton('Take photo');

  expect(screen.queryByText('First scan')).toBeNull();
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('retakes the photo', async () => {
      await renderReview();

      await pressAndroidBackButton();

      expect(screen.getByText(VIEWFINDER_HINT)).toBeOnTheScreen();
    });

    it('closes only the search while it is open', async () => {
      await renderReview();
      await pressButton('Something else');

      await pressAndroidBackButton();

      expect(screen.getByText('Which one is it?')).toBeOnTheScreen();
    });
  });
}
