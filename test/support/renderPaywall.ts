import { renderApp, type RenderAppOptions } from './renderApp';
import { openSettings, pressButton } from './userActions';

/** Renders the app and opens the Paywall from Settings. */
export async function renderPaywall(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openSettings();
  await pressButton(/Get Premium/);
  return app;
}
