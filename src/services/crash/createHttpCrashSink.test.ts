/**
 * Loads the build of axios that Metro bundles.
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import {
  startHttpServer,
  type HttpServer,
} from '../../../test/support/startHttpServer';
import { createHttpCrashSink } from './createHttpCrashSink';

const REPORT = {
  errorType: 'TypeError',
  stackFrames: ['convert@main.jsbundle:1:42'],
  appVersion: '1.0.0',
  osName: 'ios',
  osVersion: '18.2',
};

let server: HttpServer;

beforeEach(async () => {
  server = await startHttpServer();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  return server.close();
});

function sendReport() {
  return createHttpCrashSink(`${server.origin}/crashes`).sendReport(REPORT);
}

it('posts the report and nothing about the user', async () => {
  server.sendResponse(204);

  await sendReport();

  expect(server.requests).toEqual([
    {
      method: 'POST',
      url: '/crashes',
      headers: {
        accept: 'application/json',
        'accept-language': '*',
        'content-type': 'application/json',
        'user-agent': 'Hourtag',
      },
      body: '{"errorType":"TypeError","stackFrames":["convert@main.jsbundle:1:42"],"appVersion":"1.0.0","osName":"ios","osVersion":"18.2"}',
    },
  ]);
});

it('makes no request when no address is configured', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await createHttpCrashSink(undefined).sendReport(REPORT);

  expect(fetchSpy).not.toHaveBeenCalled();
});

it('ignores the body of a successful response', async () => {
  server.sendResponse(200, '<html>{');

  await expect(sendReport()).resolves.toBeUndefined();
});

it('rejects after 10 seconds without a response', async () => {
  jest.useFakeTimers();
  const upload = sendReport();
  await server.waitForRequest();

  jest.advanceTimersByTime(10_000);

  await expect(upload).rejects.toThrow('timeout');
});

it.each([400, 503])('rejects HTTP status %i', async status => {
  server.sendResponse(status);

  await expect(sendReport()).rejects.toThrow(`status code ${status}`);
});

it('rejects when the connection is refused', async () => {
  await server.close();

  await expect(sendReport()).rejects.toThrow('Network Error');
});
