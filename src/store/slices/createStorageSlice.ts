import { INITIAL_APP_DATA } from '../../storage/AppData';
import type { SliceContext } from '../SliceContext';

export function createStorageSlice({ store, persistence }: SliceContext) {
  return {
    hydrate: persistence.hydrate,

    dismissDamageNotice(): void {
      store.setState({ hasDamagedData: false });
    },

    /** Keeps only the purchase, the crash-reporting choice and the daily scan count. */
    deleteAllData(): Promise<void> {
      return persistence.replaceData(
        ({ entitlement, isCrashReportingEnabled, scanCounter }) => ({
          ...INITIAL_APP_DATA,
          entitlement,
          isCrashReportingEnabled,
          scanCounter,
        }),
      );
    },

    /** The last resort after a failed load. The unread data may hold an opt-out, so reporting is off. */
    resetUnreadableData(): Promise<void> {
      return persistence.replaceData(() => ({
        ...INITIAL_APP_DATA,
        isCrashReportingEnabled: false,
      }));
    },
  };
}
