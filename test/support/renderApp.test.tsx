import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

it('opens Home by default', async () => {
  await renderApp();

  expect(screen.getByTestId('price-input')).toBeOnTheScreen();
});

it('keeps a seeded entitlement when the app verifies it after a restart', async () => {
  const app = await renderApp({ data: { entitlement: { premium: true } } });

  await app.restartApp();

  expect((await app.readStoredData()).entitlement.premium).toBe(true);
});

it('applies configureFakes before the app reads its storage', async () => {
  await renderApp({
    configureFakes: ({ storage }) => {
      storage.outcome = 'readError';
    },
  });

  expect(screen.queryByTestId('price-input')).not.toBeOnTheScreen();
});
