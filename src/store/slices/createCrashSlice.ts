import type { CrashReport } from '../../services/crash/CrashSink';
import type { SliceContext } from '../SliceContext';

export function createCrashSlice({
  persistence,
  services: { crashSink },
}: SliceContext) {
  return {
    setCrashReportingEnabled(isCrashReportingEnabled: boolean): Promise<void> {
      return persistence.updateData(() => ({
        isCrashReportingEnabled,
        pendingCrashReport: null,
      }));
    },

    /** Rejects when the upload fails. The report is then dropped. */
    async sendCrashReport(report: CrashReport): Promise<void> {
      // Without loaded data the user's choice is unknown, which counts as an opt-out.
      const isEnabled = await persistence
        .runTransaction(async data => data.isCrashReportingEnabled)
        .catch(() => false);
      if (isEnabled) {
        await crashSink.sendReport(report);
      }
    },

    /** Keeps the report of a fatal error for the next launch. */
    storeCrashReport(report: CrashReport): Promise<void> {
      return persistence.updateData(({ isCrashReportingEnabled }) => ({
        pendingCrashReport: isCrashReportingEnabled ? report : null,
      }));
    },

    /** Removes the stored report and returns it, so that it is tried only once. */
    takePendingCrashReport(): Promise<CrashReport | null> {
      return persistence.runTransaction(
        async ({ pendingCrashReport }, saveChanges) => {
          if (pendingCrashReport) {
            await saveChanges({ pendingCrashReport: null });
          }
          return pendingCrashReport;
        },
      );
    },
  };
}
