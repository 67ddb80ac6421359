import { hermesErrorSource } from './hermesErrorSource';

const error = new Error('failed');
const previousHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(previousHandler);
  Object.assign(globalThis, {
    HermesInternal: { enablePromiseRejectionTracker },
  });
});

afterEach(() => jest.useRealTimers());

function reportFatalError() {
  ErrorUtils.getGlobalHandler()(error, true);
}

function reportUnhandledRejection() {
  const [trackerOptions] = enablePromiseRejectionTracker.mock.lastCall;
  trackerOptions.onUnhandled(0, error);
}

it.each([
  ['an uncaught error as fatal', reportFatalError, true],
  ['an unhandled rejection as not fatal', reportUnhandledRejection, false],
])('reports %s', (_description, reportError, isFatal) => {
  const listener = jest.fn(async () => {});
  hermesErrorSource.subscribeToErrors(listener);

  reportError();

  expect(listener.mock.calls).toEqual([[error, isFatal]]);
});

it('does not call the previous handler while the listener is running', async () => {
  hermesErrorSource.subscribeToErrors(() => new Promise(() => {}));

  reportFatalError();
  await jest.advanceTimersByTimeAsync(1999);

  expect(previousHandler).not.toHaveBeenCalled();
});

it.each([
  ['resolves', () => Promise.resolve(), 0],
  ['rejects', () => Promise.reject(new Error('write failed')), 0],
  [
    'throws',
    () => {
      throw new Error('write failed');
    },
    0,
  ],
  ['times out', () => new Promise<void>(() => {}), 2000],
])(
  'calls the previous handler after the listener %s',
  async (_description, listener, elapsedMs) => {
    hermesErrorSource.subscribeToErrors(listener);

    reportFatalError();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(previousHandler.mock.calls).toEqual([[error, true]]);
  },
);

it('reports nothing after unsubscribing', () => {
  const listener = jest.fn(async () => {});
  const unsubscribe = hermesErrorSource.subscribeToErrors(listener);

  unsubscribe();
  reportFatalError();
  reportUnhandledRejection();

  expect(listener).not.toHaveBeenCalled();
});
