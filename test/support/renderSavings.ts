import { screen } from '@testing-library/react-native';
import type { AppData } from '../../src/storage/AppData';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Renders the app with `data` over the `onboarded` fixture, and opens Time kept. */
export async function renderSavings(data: Partial<AppData> = {}) {
  const app = await renderApp({ data });
  await pressButton(/Time kept this month|Keep time for what matters/);
  await screen.findByRole('heading', { name: 'Time kept' });
  return app;
}
