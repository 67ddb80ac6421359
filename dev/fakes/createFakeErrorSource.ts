import type {
  ErrorListener,
  ErrorSource,
} from '../../src/services/crash/ErrorSource';

interface FakeErrorSource extends ErrorSource {
  /** Reports `error` as uncaught, and resolves once every subscriber has handled it. */
  emitError(error: unknown, isFatal?: boolean): Promise<void>;
}

export function createFakeErrorSource(): FakeErrorSource {
  const listeners = new Set<ErrorListener>();

  return {
    subscribeToErrors(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emitError(error, isFatal = false) {
      await Promise.all(
        [...listeners].map(listener => listener(error, isFatal)),
      );
    },
  };
}
