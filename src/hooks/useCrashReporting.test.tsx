import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp, type RenderAppOptions } from '../../test/support/renderApp';
import { openSettings, pressButton } from '../../test/support/userActions';
import { appConfig } from '../config/appConfig';
import { hermesErrorSource } from '../services/crash/hermesErrorSource';

const ERROR = new RangeError(
  'monthlySalary=3000 EUR\n    at Sneakers (label:1:1)',
);

async function raiseRenderError(options?: RenderAppOptions) {
  jest.spyOn(console, 'error').mockImplementation();
  function AdSlot(): never {
    throw ERROR;
  }
  return renderApp({ ...options, services: { AdSlot } });
}

async function raiseUncaughtError(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await act(() => app.errorSource.emitError(ERROR));
  return app;
}

async function raiseUnhandledRejection(options?: RenderAppOptions) {
  let globalHandler = () => {};
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {
    HermesInternal: { enablePromiseRejectionTracker },
  });
  jest
    .spyOn(ErrorUtils, 'getGlobalHandler')
    .mockImplementation(() => globalHandler);
  jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation(handler => {
    globalHandler = handler;
  });
  const app = await renderApp({
    ...options,
    services: { errorSource: hermesErrorSource },
  });
  const [tracker] = enablePromiseRejectionTracker.mock.lastCall;
  await act(async () => tracker.onUnhandled(1, ERROR));
  return app;
}

async function raiseFatalError(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await act(() => app.errorSource.emitError(ERROR, true));
  return app;
}

async function restartAfterFatalError(options?: RenderAppOptions) {
  const app = await raiseFatalError(options);
  await app.restartApp();
  return app;
}

describe.each([
  ['a render error', raiseRenderError],
  ['an uncaught error', raiseUncaughtError],
  ['an unhandled rejection', raiseUnhandledRejection],
  ['a fatal error of the previous launch', restartAfterFatalError],
])('%s', (_description, raiseError) => {
  it('reaches the sink once', async () => {
    const app = await raiseError();

    expect(app.crashSink.sentReports).toEqual([
      {
        errorType: 'RangeError',
        stackFrames: expect.arrayContaining([
          expect.stringContaining('@useCrashReporting.test.tsx:'),
        ]),
        appVersion: appConfig.version,
        osName: Platform.OS,
        osVersion: String(Platform.Version),
      },
    ]);
  });

  it('is reported without the values in its message', async () => {
    const app = await raiseError();

    expect(JSON.stringify(app.crashSink.sentReports[0])).not.toMatch(
      /monthlySalary|3000 EUR|Sneakers/,
    );
  });

  it('shows a toast when its upload fails', async () => {
    await raiseError({
      configureFakes: ({ crashSink }) => {
        crashSink.outcome = 'networkError';
      },
    });

    expect(
      screen.getByText("Couldn't send the crash report."),
    ).toBeOnTheScreen();
  });

  it('is not sent after an opt-out', async () => {
    const app = await raiseError({ data: { isCrashReportingEnabled: false } });

    expect(app.crashSink.attemptCount).toBe(0);
  });
});

describe('a fatal error', () => {
  it('is not uploaded before the next launch', async () => {
    const app = await raiseFatalError();

    expect(app.crashSink.attemptCount).toBe(0);
  });

  it('is tried only once, even when the upload fails', async () => {
    const app = await raiseFatalError();

    app.crashSink.outcome = 'networkError';
    await app.restartApp();
    await app.returnToForeground();
    await app.restartApp();

    expect(app.crashSink.attemptCount).toBe(1);
  });

  it('is not stored after the user turns crash reports off', async () => {
    const app = await renderApp();
    await openSettings();
    await pressButton('Privacy and crash reports');

    await fireEventAsync(
      screen.getByLabelText('Allow crash reports'),
      'valueChange',
      false,
    );
    await act(() => app.errorSource.emitError(ERROR, true));

    expect((await app.readStoredData()).pendingCrashReport).toBeNull();
  });
});
