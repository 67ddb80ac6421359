import { act, screen } from '@testing-library/react-native';
import { convertPrice } from '../../../test/support/convertPrice';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../test/support/renderApp';
import {
  openSettings,
  openTab,
  pressButton,
  pressLink,
} from '../../../test/support/userActions';
import { appConfig } from '../../config/appConfig';
import { INITIAL_APP_DATA } from '../../storage/AppData';
import { serializeAppData } from '../../storage/serializeChanges';

async function openPrivacy(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openSettings();
  await pressButton('Privacy and crash reports');
  return app;
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete');
}

it('names the rates host that sees the IP address', async () => {
  await openPrivacy();

  expect(
    screen.getByText(/api\.frankfurter\.dev sees your IP address/),
  ).toBeOnTheScreen();
});

it.each([
  [undefined, /sends no reports/],
  ['https://crashes.hourtag.test/v1', /reports go to crashes\.hourtag\.test,/],
])(
  'states the destination of reports for crashReportUrl %s',
  async (url, expectedText) => {
    const replacedUrl = jest.replaceProperty(appConfig, 'crashReportUrl', url);

    await openPrivacy();
    replacedUrl.restore();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('Delete all data', () => {
  it("leaves only the entitlement, the opt-out and today's scan count in storage", async () => {
    const retainedData = {
      entitlement: {
        premium: true,
        productId: 'app.hourtag.premium.lifetime',
        verifiedAt: '2027-01-09T08:41:00.000Z',
      },
      isCrashReportingEnabled: false,
      scanCounter: { date: '2027-01-09', count: 3 },
    };
    const app = await openPrivacy({ fixture: 'active', data: retainedData });

    await deleteAllData();

    expect(app.storage.values).toEqual(
      serializeAppData({ ...INITIAL_APP_DATA, ...retainedData }),
    );
  });

  it('removes the scan count of an earlier date', async () => {
    const app = await openPrivacy({
      data: { scanCounter: { date: '2027-01-08', count: 3 } },
    });

    await deleteAllData();

    expect((await app.readStoredData()).scanCounter).toBeNull();
  });

  it('removes backups', async () => {
    const backupKey = 'backup:2027-01-08T08:00:00.000Z:profile';
    const app = await openPrivacy();
    app.storage.values[backupKey] = '{"monthlySalary":3000';

    await deleteAllData();

    expect(Object.keys(app.storage.values)).not.toContain(backupKey);
  });

  it('removes a stored crash report', async () => {
    const app = await openPrivacy();
    await act(() => app.errorSource.emitError(new Error(), true));

    await deleteAllData();

    expect((await app.readStoredData()).pendingCrashReport).toBeNull();
  });

  it('leads to onboarding with every tab, Result, Scanner and Paywall mounted', async () => {
    await renderApp({
      fixture: 'active',
      data: { scanCounter: { date: '2027-01-09', count: 5 } },
    });
    for (const name of ['Challenge', 'History', 'Stats', 'Home']) {
      await openTab(name);
    }
    await convertPrice('150');
    await pressButton('Scan another');
    await pressLink('Privacy');

    await deleteAllData();

    expect(screen.getByRole('radio', { name: 'English' })).toBeOnTheScreen();
  });

  it('deletes nothing on Cancel', async () => {
    const app = await openPrivacy({ fixture: 'active' });
    const previousValues = { ...app.storage.values };

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(app.storage.values).toEqual(previousValues);
  });

  it.each([
    ['success', 'Your data was deleted.'],
    ['writeError', "Couldn't save. Nothing was changed; try again."],
  ] as const)(
    'reports the storage outcome %s',
    async (outcome, expectedMessage) => {
      const app = await openPrivacy();

      app.storage.outcome = outcome;
      await deleteAllData();

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});
