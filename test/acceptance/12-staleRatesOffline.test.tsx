import { screen } from '@testing-library/react-native';
import { convertPrice, selectCurrency } from '../support/convertPrice';
import { renderApp } from '../support/renderApp';
import { simulateOffline } from '../support/simulateOffline';

describe('Acceptance check 12: Stale rates offline', () => {
  beforeEach(async () => {
    await renderApp({
      fixture: 'staleRates',
      configureFakes: simulateOffline,
    });
    await selectCurrency('USD');
    await convertPrice('20');
  });

  it('converts 20 USD with the cached rate of 1.08', () => {
    expect(screen.getByText('≈ €18.52')).toBeOnTheScreen();
  });

  it('shows the date of the rates', () => {
    expect(screen.getByText('Rates from 30 Dec 2026')).toBeOnTheScreen();
  });
});
