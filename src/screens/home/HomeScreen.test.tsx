import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import {
  convertPrice,
  openCurrencyPicker,
  selectCurrency,
  typePrice,
} from '../../../test/support/convertPrice';
import { renderApp } from '../../../test/support/renderApp';
import { simulateOffline } from '../../../test/support/simulateOffline';
import {
  openSettings,
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';
import * as tabHeaderModule from '../../ui/TabHeader';

const RATES_FAILED_MESSAGE = "Couldn't update the exchange rates.";

function renderOfflineApp() {
  return renderApp({ configureFakes: simulateOffline });
}

describe('the price field', () => {
  it('previews the work time while the user types', async () => {
    await renderApp();

    await typePrice('75');

    expect(screen.getByText('4.3 hours')).toBeOnTheScreen();
  });

  it('previews the yearly work time of a recurring price', async () => {
    await renderApp();
    await typePrice('10');

    await pressButton(/^How often/);
    await pressRadio('Every month');

    expect(
      await screen.findByText('35 minutes · 6.9 hours a year'),
    ).toBeOnTheScreen();
  });

  it('does not re-render the screen around it', async () => {
    const renderHeader = jest.spyOn(tabHeaderModule, 'TabHeader');
    await renderApp();
    const initialRenderCount = renderHeader.mock.calls.length;

    await typePrice('150');

    expect(initialRenderCount).toBeGreaterThan(0);
    expect(renderHeader).toHaveBeenCalledTimes(initialRenderCount);
  });

  it.each([
    ['417,26', 417.26],
    ['1\u202f200,00', 1200],
    ['١٢٫٥', 12.5],
    ['９,９９９,９９９', 9_999_999],
  ])('saves %s as %d', async (text, expectedPrice) => {
    const app = await renderApp();

    await convertPrice(text);

    expect((await app.readStoredData()).calculations).toMatchObject([
      { price: expectedPrice },
    ]);
  });

  it.each([
    ['', 'Enter an amount.'],
    ['1.2345', 'Use at most 2 decimals.'],
    ['1000000000001', "That's too large. The limit is 1,000,000,000,000."],
    ['$20', 'That looks like another currency. This amount is in EUR.'],
  ])('keeps "%s" and explains: %s', async (text, expectedMessage) => {
    await renderApp();

    await convertPrice(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByTestId('price-input')).toHaveProp('value', text);
  });

  it('shows no error for the unfinished price that follows a conversion', async () => {
    await renderApp();
    await convertPrice('150');
    await pressButton('Back');

    await typePrice('0.');

    expect(screen.queryByText(/^Enter an amount/)).not.toBeOnTheScreen();
  });

  it('drops the error about another currency once that currency is selected', async () => {
    await renderApp();
    await convertPrice('$20');

    await selectCurrency('USD');

    expect(screen.queryByText(/another currency/)).not.toBeOnTheScreen();
  });

  it('translates its error after a change of language', async () => {
    await renderApp();
    await convertPrice('');
    await openSettings();
    await pressButton(/^Language/);

    await pressRadio('Deutsch');
    await pressButton('Zurück');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Gib einen Betrag ein.',
    );
  });
});

describe('Convert', () => {
  it('saves one entry when the second tap arrives during the save', async () => {
    const app = await renderApp();
    await typePrice('150');
    const button = screen.getByRole('button', { name: 'Convert' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect((await app.readStoredData()).calculations).toHaveLength(1);
  });

  it('ignores a second tap that arrives after the save', async () => {
    await renderApp();
    const button = screen.getByRole('button', { name: 'Convert' });
    await convertPrice('150');

    await fireEventAsync.press(button);
    await pressButton('Back');

    expect(screen.queryByText('Enter an amount.')).not.toBeOnTheScreen();
  });

  it('reports a failed save and keeps the price', async () => {
    const app = await renderApp();
    app.storage.outcome = 'writeError';

    await convertPrice('150');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByTestId('price-input')).toHaveDisplayValue('150');
  });
});

it('finds a currency by the name of its country', async () => {
  await renderApp();
  await openCurrencyPicker();

  await typeInField('Search currencies', 'portugal');

  expect(screen.getByRole('radio')).toHaveTextContent(/EUR/);
});

describe('exchange rates', () => {
  it('are requested with the base EUR whatever the profile currency', async () => {
    const app = await renderApp({ fixture: 'cairo' });

    expect(app.ratesSource.requestedBases).toEqual(['EUR']);
  });

  it('are not requested while the cache is under a day old', async () => {
    const app = await renderApp({ fixture: 'active' });

    expect(app.ratesSource.requestedBases).toEqual([]);
  });

  it('show a toast when the automatic refresh fails', async () => {
    await renderOfflineApp();

    expect(await screen.findByText(RATES_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  it('show no second toast on the same day', async () => {
    const app = await renderOfflineApp();

    await app.restartApp();

    expect(screen.queryByText(RATES_FAILED_MESSAGE)).not.toBeOnTheScreen();
  });

  it('allow only the profile currency without a cache', async () => {
    await renderOfflineApp();

    await openCurrencyPicker();

    expect(
      screen.getByText('Exchange rates unavailable offline.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { disabled: false })).toHaveTextContent(
      /EUR/,
    );
  });
});
