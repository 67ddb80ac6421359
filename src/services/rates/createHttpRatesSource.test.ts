/**
 * Loads the build of axios that Metro bundles.
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import {
  startHttpServer,
  type HttpServer,
} from '../../../test/support/startHttpServer';
import { createHttpRatesSource } from './createHttpRatesSource';

const USD_ROW = { date: '2025-01-10', base: 'EUR', quote: 'USD', rate: 1.08 };
const VALID_BODY = JSON.stringify([USD_ROW]);

let server: HttpServer;

beforeEach(async () => {
  server = await startHttpServer();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  return server.close();
});

function getRates() {
  return createHttpRatesSource(`${server.origin}/v2/rates`).getRates('EUR');
}

it('returns the rates of a successful response', async () => {
  server.sendResponse(200, VALID_BODY);

  expect(await getRates()).toEqual({
    base: 'EUR',
    date: '2025-01-10',
    rates: { USD: 1.08 },
  });
});

it('sends the base currency and nothing about the user', async () => {
  server.sendResponse(200, VALID_BODY);

  await getRates();

  expect(server.requests).toEqual([
    {
      method: 'GET',
      url: '/v2/rates?base=EUR',
      headers: {
        accept: 'application/json',
        'accept-language': '*',
        'user-agent': 'Hourtag',
      },
      body: '',
    },
  ]);
});

it('tells the platform to omit cookies', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  server.sendResponse(200, VALID_BODY);

  await getRates();

  expect(fetchSpy.mock.calls[0][0].credentials).toBe('omit');
});

it('accepts a response that arrives just before the timeout', async () => {
  jest.useFakeTimers();
  const rates = getRates();
  await server.waitForRequest();

  jest.advanceTimersByTime(9_999);
  server.sendResponse(200, VALID_BODY);

  await expect(rates).resolves.toMatchObject({ rates: { USD: 1.08 } });
});

it('rejects after 10 seconds without a response', async () => {
  jest.useFakeTimers();
  const rates = getRates();
  await server.waitForRequest();

  jest.advanceTimersByTime(10_000);

  await expect(rates).rejects.toThrow('timeout');
});

it.each([404, 422, 429, 500, 503])('rejects HTTP status %i', async status => {
  server.sendResponse(status, JSON.stringify({ status, message: 'refused' }));

  await expect(getRates()).rejects.toThrow(`status code ${status}`);
});

it('rejects when the connection is refused', async () => {
  await server.close();

  await expect(getRates()).rejects.toThrow('Network Error');
});

it.each([
  ['an HTML page', '<html>Sign in to Wi-Fi</html>', 'expected array'],
  ['an empty body', '', 'expected array'],
  ['truncated JSON', VALID_BODY.slice(0, -5), 'expected array'],
  ['an empty list', '[]', 'no rates for base EUR'],
])(
  'rejects %s with status 200',
  async (_description, body, expectedMessage) => {
    server.sendResponse(200, body);

    await expect(getRates()).rejects.toThrow(expectedMessage);
  },
);
