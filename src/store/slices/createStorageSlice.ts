import { toLocalDate } from '../../domain/dates/LocalDate';
import { INITIAL_APP_DATA } from '../../storage/AppData';
import type { SliceContext } from '../SliceContext';

export function createStorageSlice({
  store,
  persistence,
  services: { clock },
}: SliceContext) {
  return {
    hydrate: persistence.hydrate,

    dismissDamageNotice(): void {
      store.setState({ hasDamagedData: false });
    },

    /** Keeps only the purchase, the crash-reporting choice and today's scan count. */
    deleteAllData(): Promise<void> {
      const today = toLocalDate(clock.getCurrentTime());
      return persistence.replaceData(
        ({ entitlement, isCrashReportingEnabled, scanCounter }) => ({
          ...INITIAL_APP_DATA,
          entitlement,
          isCrashReportingEnabled,
          scanCounter: scanCounter?.date === today ? scanCounter : null,
        }),
      );
    },

    /** The last resort after a failed load. The unread data may hold an opt-out, so reporting is off. */
    resetUnreadableData(): Promise<void> {
      return persistence.resetData({
        ...INITIAL_APP_DATA,
        isCrashReportingEnabled: false,
      });
    },
  };
}
