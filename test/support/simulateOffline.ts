import type { TestServices } from './createTestServices';

/** Makes every fake that needs the network fail, as airplane mode does. */
export function simulateOffline({
  billing,
  crashSink,
  ratesSource,
}: TestServices): void {
  billing.connection = 'unreachable';
  crashSink.outcome = 'networkError';
  ratesSource.outcome = 'networkError';
}
