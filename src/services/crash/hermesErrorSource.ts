import type { ErrorSource } from './ErrorSource';

// React Native types this global as an empty object.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/** A listener that never settles must not keep the app running after a fatal error. */
const LISTENER_TIMEOUT_MS = 2000;

export const hermesErrorSource: ErrorSource = {
  subscribeToErrors(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();

    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      new Promise<void>((resolve, reject) => {
        setTimeout(resolve, LISTENER_TIMEOUT_MS);
        listener(error, isFatal).then(resolve, reject);
      })
        .finally(() => previousHandler(error, isFatal))
        // A rejection left unhandled here would re-enter this handler indefinitely.
        .catch(() => {});
    });

    // React Native tracks rejections in debug builds only. This replaces its tracker, and
    // `previousHandler` still shows them in LogBox.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) =>
        ErrorUtils.getGlobalHandler()(reason, false),
    });

    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
