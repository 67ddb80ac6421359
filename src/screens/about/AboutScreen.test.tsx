import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { renderApp } from '../../../test/support/renderApp';
import { openSettings, pressButton } from '../../../test/support/userActions';

async function openAbout() {
  const app = await renderApp();
  await openSettings();
  await pressButton('About Hourtag');
  return app;
}

it('shows the version of package.json', async () => {
  await openAbout();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it('links a credit to its source', async () => {
  const app = await openAbout();

  await pressButton(/World Bank · CC\sBY\s4\.0/);

  expect(app.device.openedUrls).toEqual([
    'https://data.worldbank.org/indicator/PA.NUS.PRVT.PLI',
  ]);
});

it('lists the training data sets in a sheet', async () => {
  await openAbout();

  await pressButton(/Training photos/);

  expect(await screen.findByText('Amazon Berkeley Objects')).toBeOnTheScreen();
});
