import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { openSettings, pressButton } from '../../../test/support/userActions';
import { appConfig } from '../../config/appConfig';

it.each([
  ['onboarded', "You're on the free plan"],
  ['premium', 'Paid once, yours to keep'],
  ['newSubscriber', 'Yearly subscription'],
] as const)(
  'shows the plan of the fixture %s',
  async (fixture, expectedStatus) => {
    await renderApp({ fixture });

    await openSettings();

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  },
);

it("opens the store's subscription page for a subscriber", async () => {
  const app = await renderApp({ fixture: 'newSubscriber' });
  await openSettings();

  await pressButton('Manage subscription');

  expect(app.device.openedUrls).toEqual([appConfig.subscriptionManagementUrl]);
});

it.each([
  ['app.hourtag.premium.yearly', 'Premium is active.'],
  [undefined, 'No purchase found.'],
])(
  'reports a restore with ownedProductId %s as "%s"',
  async (ownedProductId, expectedMessage) => {
    const app = await renderApp();
    await openSettings();

    app.billing.ownedProductId = ownedProductId;
    await pressButton('Restore purchases');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);
